/** Formats seconds as `m:ss`, with tenths only when they are non-zero: `0:42`, `0:42.5`. */
export function formatTime(seconds) {
  const totalTenths = Math.round(seconds * 10);
  const minutes = Math.floor(totalTenths / 600);
  const wholeSeconds = String(Math.floor(totalTenths / 10) % 60).padStart(2, '0');
  const tenths = totalTenths % 10;
  return tenths === 0 ? `${minutes}:${wholeSeconds}` : `${minutes}:${wholeSeconds}.${tenths}`;
}
