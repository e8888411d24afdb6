import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { selectStorageStatus } from '../../../store/storageStatusSlice';
import { loadStoredState } from '../loadCommands';

const RECORDS_TEXT = {
  title: 'Your teams didn’t open',
  message:
    'Fanfare couldn’t read what’s saved on this phone. Nothing has been erased. Try again, or restart the phone first.',
  skipLabel: 'Start with no teams',
  skipMessage:
    'You’ll set up your teams again. The data that didn’t open stays on this phone, untouched.',
};

const OTHER_SLICE_TEXT = {
  title: 'Some saved details didn’t open',
  message: 'Your teams are safe. Try again, or carry on without the details that didn’t open.',
  skipLabel: 'Carry on without them',
  skipMessage:
    'Your teams stay as they are. You may need to sign in again, or restart a game that was in progress.',
};

export function RecoveryScreen() {
  const dispatch = useDispatch();
  const showDialog = useDialog();
  const { loadStatus, areRecordsUnreadable } = useSelector(selectStorageStatus);
  const text = areRecordsUnreadable ? RECORDS_TEXT : OTHER_SLICE_TEXT;

  function handleSkipPress() {
    showDialog({
      title: `${text.skipLabel}?`,
      message: text.skipMessage,
      actions: [
        {
          label: 'Yes, continue',
          variant: 'danger',
          onPress: () => dispatch(loadStoredState({ skipUnreadable: true })),
        },
      ],
    });
  }

  if (loadStatus === 'newerVersion') {
    return (
      <Screen>
        <EmptyState
          icon="cellphone-arrow-down"
          title="Update Fanfare"
          message="Your teams were saved by a newer version of Fanfare. Update the app and they’ll be right where you left them."
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <EmptyState icon="folder-alert" title={text.title} message={text.message} />
      <ScreenFooter>
        <Button label="Try again" onPress={() => dispatch(loadStoredState())} />
        <Button label={text.skipLabel} variant="plain" onPress={handleSkipPress} />
      </ScreenFooter>
    </Screen>
  );
}
