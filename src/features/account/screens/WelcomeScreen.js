import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { HeroScreen } from '../../../components/HeroScreen';
import { selectTeams } from '../../records/recordSelectors';
import { attemptErase } from '../accountCommands';
import { localUseStarted, selectAccount, signedOut } from '../accountSlice';
import { SignInButtons } from '../components/SignInButtons';
import { useErasePrompt } from '../useErasePrompt';

const DEFAULT_HEADLINE = {
  title: 'Every player gets\na big entrance.',
  message: 'Walk-up songs and introductions from your phone. No signal needed.',
};

const EXPIRED_HEADLINE = {
  title: 'Welcome back.',
  message: 'Sign in again to keep your plan. Your teams are safe on this phone.',
};

function EraseOffer() {
  const dispatch = useDispatch();
  const showErasePrompt = useErasePrompt();
  return (
    <HeroScreen
      label="Fanfare"
      title="Your account was deleted."
      message="Your teams, players and photos are still on this phone."
    >
      <Button
        label="Finish erasing"
        icon="delete-outline"
        variant="danger"
        onPress={() => showErasePrompt(() => dispatch(attemptErase()))}
      />
      <Button label="Keep my teams" variant="secondary" onPress={() => dispatch(signedOut())} />
    </HeroScreen>
  );
}

export function WelcomeScreen() {
  const dispatch = useDispatch();
  const { status } = useSelector(selectAccount);
  const hasTeams = useSelector(selectTeams).length > 0;
  if (status === 'deleted') {
    return <EraseOffer />;
  }
  return (
    <HeroScreen label="Fanfare" {...(status === 'expired' ? EXPIRED_HEADLINE : DEFAULT_HEADLINE)}>
      <SignInButtons />
      <Button
        label={hasTeams ? 'Go to my teams' : 'Set up now, sign in later'}
        variant="plain"
        onPress={() => dispatch(localUseStarted())}
      />
    </HeroScreen>
  );
}
