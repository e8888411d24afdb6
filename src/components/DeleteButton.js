import { IconButton } from './IconButton';
import { useDeletePrompt } from './useDeletePrompt';

/** An editor's header button, which calls `onConfirm` after a confirmation that shows `message`. */
export function DeleteButton({ label, name, message, onConfirm }) {
  const showDeletePrompt = useDeletePrompt();
  return (
    <IconButton
      label={label}
      icon="trash-can-outline"
      onPress={() => showDeletePrompt({ name, message, onConfirm })}
    />
  );
}
