import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { attemptErase, signOut } from '../accountCommands';
import { useErasePrompt } from '../useErasePrompt';

export function SignOutButton() {
  const dispatch = useDispatch();
  const showDialog = useDialog();
  const showErasePrompt = useErasePrompt();

  function signOutAndErase() {
    dispatch(signOut());
    dispatch(attemptErase());
  }

  function handlePress() {
    showDialog({
      title: 'Sign out?',
      message:
        'Teams belong to this phone, not to your account. They stay here for whoever uses Fanfare next, unless you erase them.',
      actions: [
        // Listed last, this would be where the confirmation's button appears, under a double tap.
        {
          label: 'Sign out, erase teams',
          variant: 'dangerOutline',
          onPress: () => showErasePrompt(signOutAndErase),
        },
        { label: 'Sign out, keep teams', onPress: () => dispatch(signOut()) },
      ],
    });
  }

  return <Button label="Sign out" icon="logout" variant="outline" onPress={handlePress} />;
}
