import { createSelector } from '@reduxjs/toolkit';

import { selectPlayer, selectTeam } from '../records/recordSelectors';
import { findAdjacentIndex } from './battingOrder';

export const selectActiveGame = (state, teamId) => state.activeGames.byTeamId[teamId] ?? null;

export const selectActiveGames = createSelector([state => state.activeGames.byTeamId], byTeamId =>
  Object.values(byTeamId),
);

export const selectOpenedGame = state => selectActiveGame(state, state.activeGames.openedTeamId);
export const selectOpenedTeam = state => selectTeam(state, state.activeGames.openedTeamId);

/** The player `turnCount` turns after the current batter, or null when nobody is batting. */
function selectBatter(state, turnCount) {
  const game = selectOpenedGame(state);
  if (!game) {
    return null;
  }
  let { currentIndex } = game;
  for (let turn = 0; turn < turnCount; turn += 1) {
    currentIndex = findAdjacentIndex({ ...game, currentIndex }, 1);
  }
  const playerId = game.playerIds[currentIndex];
  return game.benchedPlayerIds.includes(playerId) ? null : selectPlayer(state, playerId);
}

export const selectCurrentBatter = state => selectBatter(state, 0);

/** `[onDeck, inTheHole]`. */
export const selectUpcomingBatters = createSelector(
  [state => selectBatter(state, 1), state => selectBatter(state, 2)],
  (onDeck, inTheHole) => [onDeck, inTheHole],
);
