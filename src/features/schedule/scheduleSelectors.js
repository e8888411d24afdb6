import { createSelector } from '@reduxjs/toolkit';

import {
  selectEditTeamRestriction,
  selectFeatureRestriction,
  selectHasFeature,
} from '../plans/tierRules';
import { selectTeamEvents, selectTeamFinishedGames } from '../records/recordSelectors';
import { isUpcoming } from './scheduleRules';

/** `{event, game}` for each event, earliest first. `game` is its latest finished game, or null. */
export const selectScheduleEntries = createSelector(
  [selectTeamEvents, selectTeamFinishedGames],
  (events, games) =>
    events.map(event => ({ event, game: games.find(game => game.eventId === event.id) ?? null })),
);

/** Null when no event is upcoming or the plan has no schedule. */
export function selectNextEvent(state, teamId) {
  if (!selectHasFeature(state, 'schedule')) {
    return null;
  }
  const entries = selectScheduleEntries(state, teamId);
  return entries.find(entry => isUpcoming(entry, Date.now()))?.event ?? null;
}

export const selectEditScheduleRestriction = (state, teamId) =>
  selectEditTeamRestriction(state, teamId) ?? selectFeatureRestriction(state, 'schedule');
