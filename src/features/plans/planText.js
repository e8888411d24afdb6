import { format } from 'date-fns/format';

import { formatCount } from '../../utils/formatCount';
import { selectNeedsSignIn } from '../account/accountSlice';
import { selectEntitlement } from './entitlementSlice';
import {
  FREE_PLAYER_LIMIT,
  FREE_TEAM_LIMIT,
  OFFLINE_LIMIT_DAYS,
  selectConfirmationDeadlineMs,
  selectConfirmationStatus,
} from './tierRules';
import { getUnexpiredTier } from './tiers';

const FREE_TEAMS = formatCount(FREE_TEAM_LIMIT, 'team');
const FREE_PLAYERS = formatCount(FREE_PLAYER_LIMIT, 'player');

export const TIER_LABELS = { free: 'Free', pro: 'Pro', allstar: 'All-Star' };

export const TIER_BENEFITS = {
  free: [`${FREE_TEAMS}, ${FREE_PLAYERS}, 1 trial game`],
  pro: ['Unlimited teams, players and games', 'Team schedule', 'Watch control'],
  allstar: ['Everything in Pro', 'Stadium-style introductions', 'Name pronunciation and previews'],
};

const HEADLINES_BY_RESTRICTION = {
  teamLimit: { title: 'Room for every team', message: `The free plan holds ${FREE_TEAMS}.` },
  playerLimit: {
    title: 'Room for the whole roster',
    message: `The free plan holds ${FREE_PLAYERS}.`,
  },
  trialUsed: { title: 'Play the whole season', message: 'You’ve played your one free game.' },
  readOnlyTeam: {
    title: 'Bring this team back',
    message: 'The free plan covers your first team. This one is saved, but it’s read-only.',
  },
  readOnlyPlayer: {
    title: 'Edit the whole roster',
    message: `The free plan covers your first ${FREE_PLAYERS}. The rest are saved, but they’re read-only.`,
  },
  schedule: {
    title: 'Plan the whole season',
    message: 'The schedule comes with Pro and All-Star.',
  },
  announcer: {
    title: 'Give them the stadium voice',
    message: 'Announcer introductions come with All-Star.',
  },
  watch: { title: 'Run it from your wrist', message: 'Watch control comes with Pro and All-Star.' },
};

const DEFAULT_HEADLINE = {
  title: 'Pick your plan',
  message: 'Every plan works at the field with no signal.',
};

const formatDate = date => format(date, 'MMM d, yyyy');

const selectOfflineDeadlineText = state =>
  format(selectConfirmationDeadlineMs(state), "EEE, MMM d 'at' h:mm a");

const hasLapsed = entitlement => entitlement.tier !== getUnexpiredTier(entitlement);

/** One line on the state of the cached tier. */
export function formatPlanSummary(entitlement) {
  const { tier, expiresAt, trialGameUsed } = entitlement;
  if (tier === 'free') {
    return trialGameUsed ? 'Your free game has been played' : 'Your free game is ready to play';
  }
  if (hasLapsed(entitlement)) {
    return `${TIER_LABELS[tier]} ended on ${formatDate(expiresAt)}`;
  }
  return expiresAt ? `Runs through ${formatDate(expiresAt)}` : 'No end date';
}

/** Says why Plans opened. After a lapse, the reason is the lapse and not the free plan's limit. */
export function getPlansHeadline(restriction, entitlement) {
  const headline = HEADLINES_BY_RESTRICTION[restriction] ?? DEFAULT_HEADLINE;
  return hasLapsed(entitlement)
    ? { ...headline, message: `${formatPlanSummary(entitlement)}. Your teams are still saved.` }
    : headline;
}

/** `{title, message}` for a confirmation that is due or overdue, otherwise null. */
export function selectConfirmationPrompt(state) {
  const status = selectConfirmationStatus(state);
  if (status === 'confirmed') {
    return null;
  }
  const tierLabel = TIER_LABELS[selectEntitlement(state).tier];
  const connectText = status === 'due' ? 'Connect soon' : 'Connect once';
  return {
    title: `${selectNeedsSignIn(state) ? 'Sign in' : connectText} to confirm your plan`,
    message:
      status === 'due'
        ? `${tierLabel} works offline until ${selectOfflineDeadlineText(state)}.`
        : `${tierLabel} is paused after ${OFFLINE_LIMIT_DAYS} days offline. Your teams are safe.`,
  };
}
