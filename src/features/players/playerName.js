export function formatFullName({ firstName, lastName }) {
  return lastName ? `${firstName} ${lastName}` : firstName;
}

export function formatInitials({ firstName, lastName }) {
  return [firstName, lastName]
    .filter(Boolean)
    .map(name => Array.from(name)[0].toUpperCase())
    .join('');
}

/** `#7`, or null for a player with no number. */
export function formatJersey({ jersey }) {
  return jersey === null ? null : `#${jersey}`;
}

/** `Aria · #7`, the header label of the picker and the trimmer. */
export function formatOwnerLabel(player) {
  return [player.firstName || 'New player', formatJersey(player)].filter(Boolean).join(' · ');
}
