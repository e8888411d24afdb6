import { useDialog } from '../../components/DialogProvider';

/** Returns `showErasePrompt(onConfirm)`, which asks before the local data is erased. */
export function useErasePrompt() {
  const showDialog = useDialog();
  return function showErasePrompt(onConfirm) {
    showDialog({
      title: 'Erase your teams?',
      message: 'Every team, player, photo and score on this phone is erased. This can’t be undone.',
      actions: [{ label: 'Erase everything', variant: 'danger', onPress: onConfirm }],
    });
  };
}
