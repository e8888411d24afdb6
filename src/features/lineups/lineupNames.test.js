import { buildCopyName, suggestLineupName } from './lineupNames';

const buildLineups = names => names.map(name => ({ name }));

test.each([
  [[], 'Lineup 1'],
  [['Saturday'], 'Lineup 2'],
  [['lineup 2'], 'Lineup 3'],
])('suggestLineupName beside %p is %p', (names, expectedName) => {
  expect(suggestLineupName(buildLineups(names))).toBe(expectedName);
});

test.each([
  ['Saturday', ['Saturday'], 'Saturday copy'],
  ['Saturday', ['Saturday', 'Saturday copy'], 'Saturday copy 2'],
  ['Saturday copy', ['Saturday', 'Saturday copy'], 'Saturday copy 2'],
])('buildCopyName of %p beside %p is %p', (name, names, expectedName) => {
  expect(buildCopyName(name, buildLineups(names))).toBe(expectedName);
});

test('buildCopyName truncates to 40 characters without splitting a surrogate pair', () => {
  expect(buildCopyName('🥎'.repeat(40), [])).toBe(`${'🥎'.repeat(35)} copy`);
});
