// Advance widths of Outfit ExtraBold in em, rounded up within each group of characters.
const CHARACTER_WIDTHS = [
  { pattern: /[ijlI .'’]/, widthEm: 0.3 },
  { pattern: /[cfrstz-]/, widthEm: 0.5 },
  { pattern: /[mwM]/, widthEm: 0.88 },
  // W, and the full-width scripts from U+2E80, which a system font draws.
  { pattern: /[W\u2E80-\uFFFF]/, widthEm: 1.02 },
  { pattern: /[A-ZÀ-Þ]/, widthEm: 0.8 },
];
const DEFAULT_WIDTH_EM = 0.6;

/** Estimates the width of `name` in em, so that it is sized on its first render. */
export function estimateNameWidthEm(name) {
  return Array.from(name).reduce((totalEm, character) => {
    const group = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
    return totalEm + (group?.widthEm ?? DEFAULT_WIDTH_EM);
  }, 0);
}
