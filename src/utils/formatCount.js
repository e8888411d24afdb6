/** Formats a count with a regular English noun: `1 player`, `11 players`. */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
