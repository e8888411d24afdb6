import { selectActiveGame, selectOpenedGame } from '../game/gameSelectors';
import { selectPlayer, selectTeamPlayers, selectTeams } from '../records/recordSelectors';
import { getHigherTier, getUnexpiredTier, hasFeature } from './tiers';

// Every plan limit. A `select…Restriction` selector returns null when the command is allowed, and
// otherwise the reason that the Plans screen explains.

export const FREE_TEAM_LIMIT = 1;
export const FREE_PLAYER_LIMIT = 3;
export const OFFLINE_LIMIT_DAYS = 7;

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const NOTICE_PERIOD_MS = 2 * DAY_MS;
const GAME_TIER_TTL_MS = 12 * HOUR_MS;

const hasNoticePeriodStarted = deadlineMs => Date.now() >= deadlineMs - NOTICE_PERIOD_MS;

/** The time at which the cached tier stops being trusted, unless it is confirmed again. */
export const selectConfirmationDeadlineMs = state =>
  Date.parse(state.entitlement.checkedAt) + OFFLINE_LIMIT_DAYS * DAY_MS;

/** `confirmed`, `due` in the notice period, or `overdue`. The free tier needs no confirmation. */
export function selectConfirmationStatus(state) {
  const deadlineMs = selectConfirmationDeadlineMs(state);
  if (getUnexpiredTier(state.entitlement) === 'free' || !hasNoticePeriodStarted(deadlineMs)) {
    return 'confirmed';
  }
  return Date.now() > deadlineMs ? 'overdue' : 'due';
}

export const selectIsConfirmationOverdue = state => selectConfirmationStatus(state) === 'overdue';

/** Whether the cached paid tier needs a confirmation, or may have been renewed. */
export function selectNeedsBillingCheck(state) {
  const { expiresAt } = state.entitlement;
  const isRenewalDue = expiresAt !== null && hasNoticePeriodStarted(Date.parse(expiresAt));
  return isRenewalDue || selectConfirmationStatus(state) !== 'confirmed';
}

/** The cached tier, or free once it has expired or gone unconfirmed for too long. */
export const selectTier = state =>
  selectIsConfirmationOverdue(state) ? 'free' : getUnexpiredTier(state.entitlement);

const selectIsFreeTier = state => selectTier(state) === 'free';

export const selectHasFeature = (state, feature) => hasFeature(selectTier(state), feature);

const isGameTierValid = game => Date.now() - Date.parse(game.tierGrantedAt) < GAME_TIER_TTL_MS;

/** The opened game keeps its starting tier for GAME_TIER_TTL_MS, and gains an upgrade at once. */
export function selectGameHasFeature(state, feature) {
  const game = selectOpenedGame(state);
  const gameTier = game && isGameTierValid(game) ? game.tier : 'free';
  return hasFeature(getHigherTier(gameTier, selectTier(state)), feature);
}

/** Whether resuming the team's active game must be checked like a new start. */
export const selectNeedsTierCheck = (state, teamId) =>
  !isGameTierValid(selectActiveGame(state, teamId));

export const selectIsNextGameTrial = state =>
  selectIsFreeTier(state) && !state.entitlement.trialGameUsed;

export const selectFeatureRestriction = (state, feature) =>
  selectHasFeature(state, feature) ? null : feature;

export const selectAddTeamRestriction = state =>
  selectIsFreeTier(state) && selectTeams(state).length >= FREE_TEAM_LIMIT ? 'teamLimit' : null;

export function selectEditTeamRestriction(state, teamId) {
  const teamIndex = selectTeams(state).findIndex(team => team.id === teamId);
  return selectIsFreeTier(state) && teamIndex >= FREE_TEAM_LIMIT ? 'readOnlyTeam' : null;
}

export function selectAddPlayerRestriction(state, teamId) {
  const isRosterFull =
    selectIsFreeTier(state) && selectTeamPlayers(state, teamId).length >= FREE_PLAYER_LIMIT;
  return selectEditTeamRestriction(state, teamId) ?? (isRosterFull ? 'playerLimit' : null);
}

export function selectEditPlayerRestriction(state, playerId) {
  const player = selectPlayer(state, playerId);
  if (!player || !selectIsFreeTier(state)) {
    return null;
  }
  const playerIndex = selectTeamPlayers(state, player.teamId).indexOf(player);
  const playerRestriction = playerIndex >= FREE_PLAYER_LIMIT ? 'readOnlyPlayer' : null;
  return selectEditTeamRestriction(state, player.teamId) ?? playerRestriction;
}

export function selectStartGameRestriction(state, teamId) {
  const isTrialUsed = selectIsFreeTier(state) && state.entitlement.trialGameUsed;
  return selectEditTeamRestriction(state, teamId) ?? (isTrialUsed ? 'trialUsed' : null);
}
