import { useDispatch } from 'react-redux';

import { useDeletePrompt } from '../../components/useDeletePrompt';
import { lineupDeleted } from '../records/recordsSlice';

/** Returns `promptDeleteLineup(lineup, onDeleted?)`, which deletes `lineup` after confirmation. */
export function useDeleteLineupPrompt() {
  const dispatch = useDispatch();
  const showDeletePrompt = useDeletePrompt();

  return function promptDeleteLineup(lineup, onDeleted) {
    function deleteLineup() {
      dispatch(lineupDeleted({ lineupId: lineup.id }));
      onDeleted?.();
    }
    showDeletePrompt({
      name: lineup.name,
      message: 'Its players, their songs and any game in progress stay as they are.',
      onConfirm: deleteLineup,
    });
  };
}
