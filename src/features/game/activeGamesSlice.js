import { createSlice } from '@reduxjs/toolkit';

import { Validators } from '../../utils/validators';
import { TIERS } from '../plans/tiers';
import { GAME_FIELD_VALIDATORS } from '../records/recordValidators';
import {
  benchPlayer,
  findAdjacentIndex,
  getBattingPlayerIds,
  includePlayer,
  reorderPlayers,
} from './battingOrder';
import { isGameObsolete, reconcileGame } from './reconcileGame';
import { findAdjacentPeriod } from './scoreboard';

const { arrayOf, date, nullable, objectOf, oneOf, shape, string } = Validators;

export const validateActiveGames = shape({
  byTeamId: objectOf(
    shape({
      ...GAME_FIELD_VALIDATORS,
      playerIds: arrayOf(string),
      benchedPlayerIds: arrayOf(string),
      tier: oneOf(TIERS),
      tierGrantedAt: date,
    }),
  ),
  openedTeamId: nullable(string),
});

/** Returns a reducer that merges `getChanges(game, payload)` into the game of `payload.teamId`. */
function createGameReducer(getChanges) {
  return (state, { payload }) => {
    const game = state.byTeamId[payload.teamId];
    if (game) {
      Object.assign(game, getChanges(game, payload));
    }
  };
}

const activeGamesSlice = createSlice({
  name: 'activeGames',
  initialState: {
    byTeamId: {},
    /** The team whose game the screen, the speaker's buttons and the watch control. */
    openedTeamId: null,
  },
  reducers: {
    gameStarted(state, { payload: { game } }) {
      state.byTeamId[game.teamId] = game;
      state.openedTeamId = game.teamId;
    },
    gameOpened(state, { payload: { teamId } }) {
      state.openedTeamId = teamId;
    },
    gameClosed(state) {
      state.openedTeamId = null;
    },
    gameTierGranted: createGameReducer((game, { tierGrant }) => tierGrant),
    batterAdvanced: createGameReducer((game, { step }) => ({
      currentIndex: findAdjacentIndex(game, step),
    })),
    batterSelected: createGameReducer((game, { playerId }) =>
      getBattingPlayerIds(game).includes(playerId)
        ? { currentIndex: game.playerIds.indexOf(playerId) }
        : null,
    ),
    playerBenched: createGameReducer((game, { playerId }) => benchPlayer(game, playerId)),
    playerIncluded: createGameReducer((game, { playerId }) => includePlayer(game, playerId)),
    playersReordered: createGameReducer((game, { playerIds }) => reorderPlayers(game, playerIds)),
    scoreStepped: createGameReducer((game, { field, step }) => ({
      [field]: Math.max(game[field] + step, 0),
    })),
    periodStepped: createGameReducer((game, { step }) => findAdjacentPeriod(game, step)),
    gamesReconciled(state, { payload: { records } }) {
      Object.values(state.byTeamId).forEach(game => {
        if (isGameObsolete(game, records)) {
          delete state.byTeamId[game.teamId];
        } else {
          Object.assign(game, reconcileGame(game, records));
        }
      });
      if (!state.byTeamId[state.openedTeamId]) {
        state.openedTeamId = null;
      }
    },
  },
});

export const activeGamesReducer = activeGamesSlice.reducer;
export const {
  gameStarted,
  gameOpened,
  gameClosed,
  gameTierGranted,
  batterAdvanced,
  batterSelected,
  playerBenched,
  playerIncluded,
  playersReordered,
  scoreStepped,
  periodStepped,
  gamesReconciled,
} = activeGamesSlice.actions;
