import { memoizeByKey } from './memoizeByKey';
import { sortByTitle } from './songSorting';
import { readTextTag } from './songTags';
import { foldText, hasOnlyPlainWords, removePunctuation, spellWords } from './textFolding';

// Search text has one line for each spelling of a tag, and a space before every word. One
// `includes` call therefore tests for a prefix of any spelling, or for a prefix of any word.
const WORD_START = ' ';
const LINE_START = `\n${WORD_START}`;

// Punctuation that people type between words, as in "Thunderstruck - AC/DC".
const SEPARATOR_TOKEN = /^[-–—()[\]"“”'.,:;/|·&+]+$/;

const JOINED_WORDS = /^[a-z]{4,40}$/;

const RANKS = {
  titlePrefix: 0,
  titlePhrase: 1,
  tagPhrase: 2,
  wordPrefixes: 3,
  titleSubstring: 4,
  substrings: 5,
};

function buildSearchText(tag) {
  const foldedText = foldText(readTextTag(tag) ?? '');
  const spellings = hasOnlyPlainWords(foldedText)
    ? [foldedText]
    : [...new Set([spellWords(foldedText), removePunctuation(foldedText), foldedText])];
  // "Guns N' Roses" is also typed "guns and roses".
  if (spellings[0].includes(' n ')) {
    spellings.push(spellings[0].replace(/ n /g, ' and '));
  }
  return LINE_START + spellings.join(LINE_START);
}

/** Splits a query into words. A token with no letter or digit, such as `!!!`, matches literally. */
function parseQuery(query) {
  const tokens = foldText(query).split(' ').filter(Boolean);
  const wordTokens = tokens.filter(token => !SEPARATOR_TOKEN.test(token));
  const words = (wordTokens.length > 0 ? wordTokens : tokens).flatMap(token =>
    (spellWords(token) || token).split(' '),
  );
  const phrase = spellWords(tokens.join(' ')) || tokens.join(' ');

  return {
    words,
    wordPrefixes: words.map(word => WORD_START + word),
    phrase,
    phraseAtLineStart: LINE_START + phrase,
    phraseAtWordStart: WORD_START + phrase,
  };
}

function calculateRank({ titleText, fullText }, parsedQuery) {
  if (fullText.includes(parsedQuery.phraseAtWordStart)) {
    if (titleText.includes(parsedQuery.phraseAtLineStart)) {
      return RANKS.titlePrefix;
    }
    return titleText.includes(parsedQuery.phraseAtWordStart) ? RANKS.titlePhrase : RANKS.tagPhrase;
  }
  if (parsedQuery.wordPrefixes.every(prefix => fullText.includes(prefix))) {
    return RANKS.wordPrefixes;
  }
  return titleText.includes(parsedQuery.phrase) ? RANKS.titleSubstring : RANKS.substrings;
}

/**
 * Prepares `{title, artist, album}` items for searchSongs. Any of the three tags may be absent.
 * `isSorted` skips the sort, which is half of the cost, for songs that are already in title order.
 */
export function buildSearchIndex(songs, { isSorted = false } = {}) {
  const getSharedSearchText = memoizeByKey(buildSearchText);
  return (isSorted ? songs : sortByTitle(songs)).map(song => {
    const titleText = buildSearchText(song.title);
    const fullText = [titleText, getSharedSearchText(song.artist), getSharedSearchText(song.album)];
    return { song, titleText, fullText: fullText.join('') };
  });
}

/** A word that matches nothing may be several words typed as one: `allstar` for All Star. */
function filterEntries(entries, word) {
  const matches = entries.filter(entry => entry.fullText.includes(word));
  if (matches.length > 0 || !JOINED_WORDS.test(word)) {
    return matches;
  }
  const pattern = new RegExp(WORD_START + Array.from(word).join(' ?'));
  return entries.filter(entry => pattern.test(entry.fullText));
}

/** Returns the songs that contain every word of `query`, in the order of RANKS, then by title. */
export function searchSongs(searchIndex, query) {
  const parsedQuery = parseQuery(query);
  const matches = parsedQuery.words.reduce(filterEntries, searchIndex);
  const songsByRank = Object.values(RANKS).map(() => []);
  matches.forEach(entry => songsByRank[calculateRank(entry, parsedQuery)].push(entry.song));
  return [].concat(...songsByRank);
}
