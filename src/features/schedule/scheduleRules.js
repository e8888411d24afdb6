import { addWeeks } from 'date-fns/addWeeks';
import { nextSaturday } from 'date-fns/nextSaturday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

// Games start late, so an event stays upcoming for this long after `startsAt`.
const LATE_START_GRACE_MS = 3 * 60 * 60 * 1000;
const DEFAULT_START_HOUR = 9;

/** `game` is the finished game of `event`, or null. */
export function isUpcoming({ event, game }, nowMs) {
  return game === null && Date.parse(event.startsAt) + LATE_START_GRACE_MS > nowMs;
}

/** Splits chronological `entries` into `upcoming`, earliest first, and `past`, latest first. */
export function partitionSchedule(entries, nowMs) {
  return {
    upcoming: entries.filter(entry => isUpcoming(entry, nowMs)),
    past: entries.filter(entry => !isUpcoming(entry, nowMs)).reverse(),
  };
}

/** One week after `previousEvent` if that is in the future, and otherwise next Saturday morning. */
export function suggestStartTime(previousEvent, nowMs) {
  const nextWeek = previousEvent && addWeeks(previousEvent.startsAt, 1);
  return nextWeek && nextWeek.getTime() > nowMs
    ? nextWeek
    : setHours(startOfDay(nextSaturday(nowMs)), DEFAULT_START_HOUR);
}
