import { formatJersey } from '../players/playerName';
import { selectClip, selectTeamPlayers } from '../records/recordSelectors';

function formatUsageNote(players) {
  if (players.length > 1) {
    return `${players.length} players use this`;
  }
  const [player] = players;
  return `${formatJersey(player) ?? player.firstName} uses this`;
}

/** Returns a note such as "#12 uses this" for each song of a teammate, keyed by libraryItemId. */
export function selectUsageNotes(state, { teamId, playerId }) {
  const teammates = selectTeamPlayers(state, teamId).filter(
    player => player.id !== playerId && player.clipId !== null,
  );
  const getSongId = player => selectClip(state, player.clipId)?.libraryItemId;
  return Object.fromEntries(
    teammates
      .map(getSongId)
      .map(id => [id, formatUsageNote(teammates.filter(player => getSongId(player) === id))]),
  );
}
