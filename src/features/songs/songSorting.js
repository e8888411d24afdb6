import { foldText, spellWords } from './textFolding';

const OTHER_SECTION = '#';
export const SECTION_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', OTHER_SECTION];

// The pattern is applied before punctuation becomes spaces, so "a-ha" keeps its "a".
const LEADING_ARTICLE = /^[(["'“.¡¿ ]*(?:the|an?) /;
const NUMBER_WIDTH = 8;
// "~" follows "z", so digits, symbols and other scripts sort last, as in the phone's music app.
const OTHER_SECTION_PREFIX = '~';

/** Returns a key that orders names when compared with `<`. Intl.Collator is too slow on Hermes. */
export function buildSortKey(name) {
  const foldedName = foldText(name);
  const words = spellWords(foldedName.replace(LEADING_ARTICLE, '')) || foldedName;
  const sortKey = words.replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
  return /^[a-z]/.test(sortKey) ? sortKey : OTHER_SECTION_PREFIX + sortKey;
}

function compareEntries(first, second) {
  if (first.sortKey === second.sortKey) {
    return 0;
  }
  return first.sortKey < second.sortKey ? -1 : 1;
}

/** Sorts items by `title` into `[{title: 'A', items}]`. Items with equal titles keep their order. */
export function sortIntoSections(items) {
  const entries = items.map(item => ({ item, sortKey: buildSortKey(item.title ?? '') }));
  const sections = [];
  let section = null;
  entries.sort(compareEntries).forEach(({ item, sortKey }) => {
    const letter = sortKey[0] === OTHER_SECTION_PREFIX ? OTHER_SECTION : sortKey[0].toUpperCase();
    if (section?.title !== letter) {
      section = { title: letter, items: [] };
      sections.push(section);
    }
    section.items.push(item);
  });
  return sections;
}

export function sortByTitle(items) {
  return sortIntoSections(items).flatMap(section => section.items);
}
