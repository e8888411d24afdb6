import { createLatencyEstimator } from './latencyEstimator';

jest.useFakeTimers();

test.each([
  ['0 before any progress', [], 0],
  ['the lag of the position', [60, 60, 60, 60, 60], 60],
  ['unaffected by an early and a late event', [20, 60, 60, 60, 60, 60, 60, 60, 400], 60],
  ['at most 100 ms', [900, 900, 900, 900, 900], 100],
])('the estimate is %s', (_description, lagsMs, expectedMs) => {
  const estimator = createLatencyEstimator();
  jest.setSystemTime(0);
  estimator.recordPlay(42);
  lagsMs.forEach((lagMs, index) => {
    jest.setSystemTime(index * 1000 + lagMs);
    estimator.recordProgress(42 + index);
  });
  expect(estimator.getLatencyMs()).toBe(expectedMs);
});
