import fc from 'fast-check';

import {
  benchPlayer,
  findAdjacentIndex,
  getBattingPlayerIds,
  includePlayer,
  removePlayer,
  reorderPlayers,
} from './battingOrder';

const buildOrder = overrides => ({
  playerIds: ['a', 'b', 'c', 'd'],
  benchedPlayerIds: [],
  currentIndex: 1,
  ...overrides,
});
const getBatterId = order => order.playerIds[order.currentIndex];

test.each([
  ['wraps forward after the last player', { currentIndex: 3 }, 1, 0],
  ['wraps backward before the first player', { currentIndex: 0 }, -1, 3],
  ['skips a benched player', { benchedPlayerIds: ['c'] }, 1, 3],
  ['stays on the only batting player', { benchedPlayerIds: ['a', 'c', 'd'] }, 1, 1],
])('findAdjacentIndex %s', (description, overrides, step, expectedIndex) => {
  expect(findAdjacentIndex(buildOrder(overrides), step)).toBe(expectedIndex);
});

test('benching the current batter selects the next one', () => {
  expect(getBatterId(benchPlayer(buildOrder(), 'b'))).toBe('c');
});

test('the last batting player cannot be benched', () => {
  const order = buildOrder({ benchedPlayerIds: ['a', 'c', 'd'] });
  expect(benchPlayer(order, 'b')).toBe(order);
});

test('a restored player returns to the same slot', () => {
  const order = includePlayer(benchPlayer(buildOrder(), 'c'), 'c');
  expect(getBattingPlayerIds(order)).toEqual(['a', 'b', 'c', 'd']);
});

test('a late arrival bats last', () => {
  expect(includePlayer(buildOrder(), 'e').playerIds).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('the first player included in an empty order becomes the batter', () => {
  const order = buildOrder({ playerIds: ['a'], benchedPlayerIds: ['a'], currentIndex: 0 });
  expect(getBatterId(includePlayer(order, 'e'))).toBe('e');
});

test('removing the current batter selects the next one', () => {
  expect(getBatterId(removePlayer(buildOrder({ currentIndex: 3 }), 'd'))).toBe('a');
});

test('no edit of other players changes the current batter', () => {
  const reverseOrder = order => reorderPlayers(order, [...order.playerIds].reverse());
  const editArbitrary = fc.tuple(
    fc.constantFrom(benchPlayer, includePlayer, removePlayer, reverseOrder),
    fc.constantFrom('a', 'c', 'd', 'e'),
  );

  fc.assert(
    fc.property(fc.array(editArbitrary), edits => {
      const order = edits.reduce(
        (current, [applyEdit, id]) => applyEdit(current, id),
        buildOrder(),
      );
      expect(getBatterId(order)).toBe('b');
    }),
    { seed: 1 },
  );
});
