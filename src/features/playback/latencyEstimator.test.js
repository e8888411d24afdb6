import { createLatencyEstimator } from './latencyEstimator';

jest.useFakeTimers();

test.each([
  ['0 before any progress', {}, 0],
  ['the lag of the position', { 110: 42.05 }, 60],
  ['unaffected by an event before the position moves', { 50: 42, 130: 42.05 }, 80],
  ['unaffected by a late event', { 110: 42.05, 400: 42.1 }, 60],
  ['at most 100 ms', { 900: 42.05 }, 100],
])('the estimate is %s', (_description, positionsByTimeMs, expectedMs) => {
  const estimator = createLatencyEstimator();
  jest.setSystemTime(0);
  estimator.recordPlay(42);
  for (const [timeMs, positionSec] of Object.entries(positionsByTimeMs)) {
    jest.setSystemTime(Number(timeMs));
    estimator.recordProgress(positionSec);
  }
  expect(estimator.getLatencyMs()).toBe(expectedMs);
});
