import { sortByTitle, sortIntoSections } from './songSorting';

const buildItems = titles => titles.map(title => ({ title }));

test.each([
  ['a leading article', ['ABBA', 'The Beatles', 'An Owl', 'Queen', 'A Thousand Years']],
  ['numbers', ['Track 2', 'Track 03', 'Track 10', 'Track 100']],
  ['case and accents', ['eagle', 'Éclair', 'EDGE', 'Øl', 'Zebra']],
  ['word boundaries', ['Go', 'Go West', 'Goal']],
  ['digits and other scripts', ['Zebra', '9 to 5', '99 Balloons', 'Кино', '夜に駆ける']],
])('sorts titles with %s', (kind, expectedOrder) => {
  const items = buildItems(expectedOrder).reverse();

  expect(sortByTitle(items).map(item => item.title)).toEqual(expectedOrder);
});

test.each([
  ['(I Can’t Get No) Satisfaction', 'I'],
  ['...Baby One More Time', 'B'],
  ['¿Dónde Estás?', 'D'],
  ['“The Heroes”', 'H'],
  ['’Til Tuesday', 'T'],
  ['The', 'T'],
  ['The The', 'T'],
  ['Theme', 'T'],
  ['a-ha', 'A'],
  ['A$AP Rocky', 'A'],
  ['Ænima', 'A'],
  ['The 1975', '#'],
  ['!!!', '#'],
  ['夜に駆ける', '#'],
])('puts %j in section %s', (title, expectedSection) => {
  expect(sortIntoSections([{ title }])).toEqual([{ title: expectedSection, items: [{ title }] }]);
});

test('creates one section for each letter in use', () => {
  const sections = sortIntoSections(buildItems(['1', 'Cab', 'Ace', '夜', 'Cub']));

  expect(sections.map(section => section.title)).toEqual(['A', 'C', '#']);
});
