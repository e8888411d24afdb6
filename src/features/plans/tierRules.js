import { selectActiveGame, selectOpenedGame } from '../game/gameSelectors';
import { selectPlayer, selectTeamPlayers, selectTeams } from '../records/recordSelectors';
import { getHigherTier, hasFeature } from './tiers';

// Every plan limit. A `select…Restriction` selector returns null when the command is allowed, and
// otherwise the reason that the Plans screen explains.

const FREE_TEAM_LIMIT = 1;
const FREE_PLAYER_LIMIT = 3;

const HOUR_MS = 60 * 60 * 1000;
const ENTITLEMENT_CACHE_TTL_MS = 7 * 24 * HOUR_MS;
const GAME_TIER_TTL_MS = 12 * HOUR_MS;

/** The cached tier, or free once it has expired or gone unconfirmed for too long. */
export function selectTier(state) {
  const { tier, expiresAt, checkedAt } = state.entitlement;
  const isExpired = expiresAt !== null && Date.parse(expiresAt) <= Date.now();
  const isStale = Date.now() - Date.parse(checkedAt) > ENTITLEMENT_CACHE_TTL_MS;
  return isExpired || isStale ? 'free' : tier;
}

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
