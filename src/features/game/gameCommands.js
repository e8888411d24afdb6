import { createId } from '../../utils/createId';
import { trialGameStarted } from '../plans/entitlementSlice';
import {
  selectIsNextGameTrial,
  selectNeedsTierCheck,
  selectStartGameRestriction,
  selectTier,
} from '../plans/tierRules';
import { gameEnded } from '../records/recordsSlice';
import {
  gameClosed,
  gameOpened,
  gameStarted,
  gameTierGranted,
  gamesReconciled,
} from './activeGamesSlice';
import { selectActiveGame, selectActiveGames, selectOpenedGame } from './gameSelectors';
import { selectLineupPlayers } from './setupSelectors';
import { getFirstHalf } from './scoreboard';

function buildTierGrant(state) {
  return {
    tier: selectTier(state),
    tierGrantedAt: new Date().toISOString(),
    isTrial: selectIsNextGameTrial(state),
  };
}

/** Saves the team's active game as finished, and returns its ID. */
export const endGame = teamId => (dispatch, getState) => {
  const { playerIds, benchedPlayerIds, tier, tierGrantedAt, ...game } = selectActiveGame(
    getState(),
    teamId,
  );
  dispatch(gameEnded({ game: { ...game, state: 'ended', endedAt: new Date().toISOString() } }));
  return game.id;
};

/**
 * Starts and opens a game, ending the team's active one first. A null `lineupId` means roster
 * order. Returns `{restriction}`.
 */
export const startGame =
  ({ teamId, lineupId, eventId, opponent, home }) =>
  (dispatch, getState) => {
    const state = getState();
    const restriction = selectStartGameRestriction(state, teamId);
    if (restriction) {
      return { restriction };
    }
    if (selectActiveGame(state, teamId)) {
      dispatch(endGame(teamId));
    }
    const game = {
      id: createId(),
      teamId,
      lineupId,
      eventId,
      opponent,
      home,
      usScore: 0,
      themScore: 0,
      period: 1,
      half: getFirstHalf(state.records.teams[teamId].sport),
      playerIds: selectLineupPlayers(state, teamId, lineupId).map(player => player.id),
      benchedPlayerIds: [],
      currentIndex: 0,
      state: 'active',
      startedAt: new Date().toISOString(),
      endedAt: null,
      ...buildTierGrant(state),
    };
    dispatch(gameStarted({ game }));
    if (game.isTrial) {
      dispatch(trialGameStarted());
    }
    return { restriction: null };
  };

/** Opens the team's active game, checking an old one like a new start. Returns `{restriction}`. */
export const resumeGame = teamId => (dispatch, getState) => {
  const state = getState();
  if (selectNeedsTierCheck(state, teamId)) {
    const restriction = selectStartGameRestriction(state, teamId);
    if (restriction) {
      return { restriction };
    }
    const tierGrant = buildTierGrant(state);
    dispatch(gameTierGranted({ teamId, tierGrant }));
    if (tierGrant.isTrial) {
      dispatch(trialGameStarted());
    }
  }
  dispatch(gameOpened({ teamId }));
  return { restriction: null };
};

/** Closes the opened game once its tier has expired, so that it continues only through resumeGame. */
export const closeExpiredGame = () => (dispatch, getState) => {
  const game = selectOpenedGame(getState());
  if (game && selectNeedsTierCheck(getState(), game.teamId)) {
    dispatch(gameClosed());
  }
};

/** Repairs, at launch, what a kill between the writes of two slices can leave. */
export const restoreGames = () => (dispatch, getState) => {
  const { records } = getState();
  const games = [...selectActiveGames(getState()), ...Object.values(records.games)];
  if (games.some(game => game.isTrial)) {
    dispatch(trialGameStarted());
  }
  dispatch(gamesReconciled({ records }));
  dispatch(closeExpiredGame());
};
