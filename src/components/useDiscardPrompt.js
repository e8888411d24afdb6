import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialog } from './DialogProvider';

/**
 * Asks before the screen closes while `isDirty`. Returns `skipDiscardPrompt()`, to be called before
 * navigating away after a save or a delete.
 */
export function useDiscardPrompt(isDirty) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const isSkippedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const closeScreen = () => navigation.dispatch(data.action);
    if (isSkippedRef.current) {
      closeScreen();
      return;
    }
    showDialog({
      title: 'Discard changes?',
      message: 'What you changed here hasn’t been saved.',
      actions: [{ label: 'Discard', variant: 'danger', onPress: closeScreen }],
      cancelLabel: 'Keep editing',
    });
  });

  return function skipDiscardPrompt() {
    isSkippedRef.current = true;
  };
}
