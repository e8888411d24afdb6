import { useDispatch } from 'react-redux';

import { useOpenPlans } from '../plans/useOpenPlans';
import { useClipSelection } from '../songs/useClipSelection';
import { savePlayerClip } from './playerCommands';
import { formatOwnerLabel } from './playerName';

/**
 * Returns `chooseSong(player)`, which opens the picker and saves the clip with no editor between.
 * The clip returns to a stack route, so the caller must be a stack screen and not a tab.
 */
export function useRosterSongSelection() {
  const dispatch = useDispatch();
  const openPlans = useOpenPlans();
  const openClipEditor = useClipSelection((playerId, clip) => {
    const { restriction } = dispatch(savePlayerClip(playerId, clip));
    if (restriction) {
      openPlans(restriction);
    }
  });

  return player =>
    openClipEditor({
      field: player.id,
      clip: null,
      teamId: player.teamId,
      playerId: player.id,
      ownerLabel: formatOwnerLabel(player),
    });
}
