import { buildEvent, buildFinishedGame } from '../../../test/builders';
import { isUpcoming, partitionSchedule, suggestStartTime } from './scheduleRules';

// Times without an offset are local. This one is a Wednesday.
const NOW_MS = Date.parse('2027-04-14T12:00');

const buildEntry = (startsAt, game = null) => ({ event: buildEvent({ startsAt }), game });

test.each([
  ['2027-04-14T12:01', true],
  ['2027-04-14T09:01', true],
  ['2027-04-14T09:00', false],
])('isUpcoming at noon for an unplayed event at %s is %p', (startsAt, expectedResult) => {
  expect(isUpcoming(buildEntry(startsAt), NOW_MS)).toBe(expectedResult);
});

test('an event that was played early is not upcoming', () => {
  expect(isUpcoming(buildEntry('2027-04-17T09:00', buildFinishedGame()), NOW_MS)).toBe(false);
});

test('partitionSchedule starts each section with the event nearest to nowMs', () => {
  const entries = ['03', '10', '17', '24'].map(day => buildEntry(`2027-04-${day}T09:00`));

  expect(partitionSchedule(entries, NOW_MS)).toEqual({
    upcoming: [entries[2], entries[3]],
    past: [entries[1], entries[0]],
  });
});

test.each([
  ['no event', undefined, '2027-04-17T09:00'],
  ['a recent event', buildEvent({ startsAt: '2027-04-13T17:30' }), '2027-04-20T17:30'],
  ['an old event', buildEvent({ startsAt: '2026-10-06T17:30' }), '2027-04-17T09:00'],
])('suggestStartTime after %s', (title, previousEvent, expectedTime) => {
  expect(suggestStartTime(previousEvent, NOW_MS)).toEqual(new Date(expectedTime));
});
