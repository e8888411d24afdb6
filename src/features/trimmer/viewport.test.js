import { fitViewport, listRulerTicks } from './viewport';

function listLabeledTimes(startSec, endSec, durationSec) {
  return listRulerTicks(fitViewport({ startSec, endSec }), durationSec)
    .filter(tick => tick.hasLabel)
    .map(tick => tick.timeSec);
}

test('fitViewport shows 5 s on each side of a 15 s range', () => {
  expect(fitViewport({ startSec: 42, endSec: 57 })).toEqual({ startSec: 37, endSec: 62 });
});

test.each([
  [42, 43, [40, 41, 42, 43, 44, 45]],
  [42, 57, [40, 45, 50, 55, 60]],
  [42, 102, [40, 60, 80, 100, 120]],
])('labels round times around the range from %p to %p', (startSec, endSec, expectedTimes) => {
  expect(listLabeledTimes(startSec, endSec, 204)).toEqual(expectedTimes);
});

test('lists no tick outside the song', () => {
  expect(listLabeledTimes(0, 15, 16)).toEqual([0, 5, 10, 15]);
});
