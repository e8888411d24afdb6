import { createSelector } from '@reduxjs/toolkit';

import {
  selectLineup,
  selectTeamFinishedGames,
  selectTeamLineups,
  selectTeamPlayers,
} from '../records/recordSelectors';
import { selectActiveGame } from './gameSelectors';

/** The players of `lineupId` in batting order; a null `lineupId` means roster order. */
export const selectLineupPlayers = createSelector(
  [selectTeamPlayers, (state, teamId, lineupId) => selectLineup(state, lineupId)],
  (players, lineup) =>
    lineup
      ? lineup.playerIds.map(playerId => players.find(player => player.id === playerId))
      : [...players],
);

/** The lineup of the last game, unless one has been created since. Null means roster order. */
export function selectDefaultLineupId(state, teamId) {
  const lastGame = selectActiveGame(state, teamId) ?? selectTeamFinishedGames(state, teamId)[0];
  const newestLineup = selectTeamLineups(state, teamId).at(-1);
  if (!lastGame || newestLineup?.createdAt > lastGame.startedAt) {
    return newestLineup?.id ?? null;
  }
  return lastGame.lineupId;
}
