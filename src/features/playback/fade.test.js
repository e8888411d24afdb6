import { calculateFadeDurationSec, calculateFadeVolume } from './fade';

test.each([
  [15, 1.5],
  [3, 1.5],
  [2, 1],
  [1, 0.5],
])('fades a %d s clip over %d s', (lengthSec, expectedSec) => {
  expect(calculateFadeDurationSec({ startSec: 10, endSec: 10 + lengthSec })).toBe(expectedSec);
});

test.each([
  [10, 1],
  [1.5, 1],
  [0.75, 0.5],
  [0, 0],
  [-0.1, 0],
])('with %d s left of a 1.5 s fade, the volume is %d', (remainingSec, expectedVolume) => {
  expect(calculateFadeVolume(remainingSec, 1.5)).toBe(expectedVolume);
});
