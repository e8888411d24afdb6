export function formatFullName({ firstName, lastName }) {
  return lastName ? `${firstName} ${lastName}` : firstName;
}

export function formatInitials({ firstName, lastName }) {
  return [firstName, lastName]
    .filter(Boolean)
    .map(name => Array.from(name)[0].toUpperCase())
    .join('');
}
