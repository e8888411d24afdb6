import { useDialog } from './DialogProvider';
import { IconButton } from './IconButton';

/** An editor's header button, which calls `onConfirm` after a confirmation that shows `message`. */
export function DeleteButton({ label, name, message, onConfirm }) {
  const showDialog = useDialog();

  function handlePress() {
    showDialog({
      title: `Delete ${name}?`,
      message,
      actions: [{ label: 'Delete', variant: 'danger', onPress: onConfirm }],
    });
  }

  return <IconButton label={label} icon="trash-can-outline" onPress={handlePress} />;
}
