const PRINTABLE_ASCII = /^[ -~]*$/;
const PLAIN_WORDS = /^[a-z0-9 ]*$/;
const APOSTROPHE_VARIANTS = /[`´ʻʼ‘’‛′]/g;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
// In other scripts a combining mark makes a different letter (ガ and カ, й and и), so it stays.
const ACCENTED_LETTER = /([a-zα-ωæø])[\u0300-\u036f]+/g;
// Hebrew and Arabic vowel points are optional in writing and are rarely typed.
const VOWEL_POINTS = /[\u05b0-\u05bd\u05c1\u05c2\u064b-\u0652]/g;
const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N} ]+/gu;

/** Letters that Unicode normalization does not reduce to the letter that people type. */
const LETTER_REPLACEMENTS = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ŧ: 't',
  þ: 'th',
  ə: 'e',
  ς: 'σ',
  ё: 'е',
};
const REPLACEABLE_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

function foldUnicode(text) {
  return text
    .replace(APOSTROPHE_VARIANTS, "'")
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTED_LETTER, '$1')
    .replace(VOWEL_POINTS, '')
    .normalize('NFC')
    .replace(REPLACEABLE_LETTERS, letter => LETTER_REPLACEMENTS[letter]);
}

function collapseSpaces(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes differences of case, spacing, accents and character width. Punctuation stays. */
export function foldText(text) {
  // normalize() crosses into Java on Android, so ASCII text skips it.
  return collapseSpaces(PRINTABLE_ASCII.test(text) ? text.toLowerCase() : foldUnicode(text));
}

export function hasOnlyPlainWords(foldedText) {
  return PLAIN_WORDS.test(foldedText);
}

/** Spells folded text as words: `ac/dc` → `ac dc`, `ain't` → `aint`, `p!nk` → `pink`, `&` → `and`. */
export function spellWords(foldedText) {
  if (hasOnlyPlainWords(foldedText)) {
    return foldedText;
  }
  return collapseSpaces(
    foldedText
      .replace(/['`]/g, '')
      .replace(/([a-z])!(?=[a-z])/g, '$1i')
      .replace(/([a-z])@(?=[a-z])/g, '$1a')
      .replace(/[a-z]\$+|\$+(?=[a-z])/g, match => match.replace(/\$/g, 's'))
      .replace(/(\S) ?[&+] ?(?=\S)/g, '$1 and ')
      .replace(NON_WORD_CHARACTERS, ' '),
  );
}

/** Joins the parts of punctuated words in folded text: `ac/dc` → `acdc`, `r.e.m.` → `rem`. */
export function removePunctuation(foldedText) {
  return collapseSpaces(foldedText.replace(NON_WORD_CHARACTERS, ''));
}
