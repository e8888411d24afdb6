import { useDialog } from './DialogProvider';

/** Returns `showDeletePrompt({name, message, onConfirm})`, which asks before a record is deleted. */
export function useDeletePrompt() {
  const showDialog = useDialog();

  return function showDeletePrompt({ name, message, onConfirm }) {
    showDialog({
      title: `Delete ${name}?`,
      message,
      actions: [{ label: 'Delete', variant: 'danger', onPress: onConfirm }],
    });
  };
}
