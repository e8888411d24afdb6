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

/** The saved lineup that was used last, else the team's first one, else null for roster order. */
export function selectDefaultLineupId(state, teamId) {
  const games = [selectActiveGame(state, teamId), ...selectTeamFinishedGames(state, teamId)];
  const lastUsedLineupId = games.find(game => game?.lineupId)?.lineupId;
  return lastUsedLineupId ?? selectTeamLineups(state, teamId)[0]?.id ?? null;
}
