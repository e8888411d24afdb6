import { formatPeriod, formatResult } from './gameText';
import { findAdjacentPeriod } from './scoreboard';

test.each([
  [3, 'top', 1, { period: 3, half: 'bottom' }],
  [3, 'bottom', 1, { period: 4, half: 'top' }],
  [3, 'top', -1, { period: 2, half: 'bottom' }],
  [3, 'bottom', -1, { period: 3, half: 'top' }],
  [3, 'none', 1, { period: 4, half: 'none' }],
  [1, 'top', -1, null],
  [1, 'none', -1, null],
  [20, 'bottom', 1, null],
  [20, 'none', 1, null],
])('findAdjacentPeriod from period %i, half %s, by %i gives %j', (period, half, step, expected) => {
  expect(findAdjacentPeriod({ period, half }, step)).toEqual(expected);
});

test.each([
  [{ period: 3, half: 'bottom' }, 'softball', 'Bottom 3rd'],
  [{ period: 12, half: 'top' }, 'kickball', 'Top 12th'],
  [{ period: 2, half: 'none' }, 'basketball', 'Quarter 2'],
])('formatPeriod formats %j in %s', (game, sport, expected) => {
  expect(formatPeriod(game, sport)).toBe(expected);
});

test.each([
  [8, 6, 'Won 8–6'],
  [3, 7, 'Lost 3–7'],
  [0, 0, 'Tied 0–0'],
])('formatResult formats %i to %i', (usScore, themScore, expected) => {
  expect(formatResult({ usScore, themScore })).toBe(expected);
});
