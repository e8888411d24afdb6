import { useDispatch } from 'react-redux';

import { useDialog } from '../../components/DialogProvider';
import { lineupDeleted } from '../records/recordsSlice';

/** Returns `promptDeleteLineup(lineup, onDeleted?)`, which deletes `lineup` after confirmation. */
export function useDeleteLineupPrompt() {
  const dispatch = useDispatch();
  const showDialog = useDialog();

  return function promptDeleteLineup(lineup, onDeleted) {
    function deleteLineup() {
      dispatch(lineupDeleted({ lineupId: lineup.id }));
      onDeleted?.();
    }
    showDialog({
      title: `Delete ${lineup.name}?`,
      message: 'Its players, their songs and any game in progress stay as they are.',
      actions: [{ label: 'Delete', variant: 'danger', onPress: deleteLineup }],
    });
  };
}
