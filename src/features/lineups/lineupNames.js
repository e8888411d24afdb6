export const MAX_LINEUP_NAME_LENGTH = 40;

const COPY_SUFFIX_PATTERN = / copy( \d+)?$/;

export function isNameTaken(name, lineups) {
  return lineups.some(lineup => lineup.name.toLowerCase() === name.toLowerCase());
}

/** Returns the first of `buildName(firstNumber)`, `buildName(firstNumber + 1)`… that is unused. */
function findUnusedName(lineups, firstNumber, buildName) {
  let number = firstNumber;
  while (isNameTaken(buildName(number), lineups)) {
    number += 1;
  }
  return buildName(number);
}

/** `Lineup 3` for a team that has two `lineups`. */
export function suggestLineupName(lineups) {
  return findUnusedName(lineups, lineups.length + 1, number => `Lineup ${number}`);
}

/** `Saturday copy`, then `Saturday copy 2`, with `name` truncated to leave room for the suffix. */
export function buildCopyName(name, lineups) {
  const baseCharacters = Array.from(name.replace(COPY_SUFFIX_PATTERN, ''));
  return findUnusedName(lineups, 1, number => {
    const suffix = number === 1 ? ' copy' : ` copy ${number}`;
    const baseName = baseCharacters.slice(0, MAX_LINEUP_NAME_LENGTH - suffix.length).join('');
    return baseName.trimEnd() + suffix;
  });
}
