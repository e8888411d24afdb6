import { clampNumber } from '../../utils/clampNumber';

// A range is `{startSec, endSec}` in multiples of 0.1 s, and a marker is 'start' or 'end'.
// Gestures call the worklets on the UI thread. Worklets are not hoisted, so order matters.

export const MIN_LENGTH_SEC = 1;
export const MAX_LENGTH_SEC = 60;
const DEFAULT_LENGTH_SEC = 15;

export function roundToTenth(seconds) {
  'worklet';
  return Math.round(seconds * 10) / 10;
}

/** The largest multiple of 0.1 s that is at most `durationSec`. */
export function getMaxEndSec(durationSec) {
  'worklet';
  const roundedSec = roundToTenth(durationSec);
  return roundedSec > durationSec ? roundToTenth(roundedSec - 0.1) : roundedSec;
}

export function getLengthSec({ startSec, endSec }) {
  'worklet';
  return roundToTenth(endSec - startSec);
}

export function getMarkerSec(range, marker) {
  'worklet';
  return marker === 'start' ? range.startSec : range.endSec;
}

export function isSameRange(first, second) {
  'worklet';
  return first.startSec === second.startSec && first.endSec === second.endSec;
}

function clampToTenth(seconds, minSec, maxSec) {
  'worklet';
  return roundToTenth(clampNumber(seconds, minSec, maxSec));
}

/** Moves `marker` to `targetSec`, and the other marker only as far as the length limits require. */
export function moveMarker(range, marker, targetSec, durationSec) {
  'worklet';
  const maxEndSec = getMaxEndSec(durationSec);
  if (marker === 'start') {
    const startSec = clampToTenth(targetSec, 0, maxEndSec - MIN_LENGTH_SEC);
    const endSec = clampToTenth(range.endSec, startSec + MIN_LENGTH_SEC, startSec + MAX_LENGTH_SEC);
    return { startSec, endSec };
  }
  const endSec = clampToTenth(targetSec, MIN_LENGTH_SEC, maxEndSec);
  const startSec = clampToTenth(range.startSec, endSec - MAX_LENGTH_SEC, endSec - MIN_LENGTH_SEC);
  return { startSec, endSec };
}

/** Moves both markers by `deltaSec`, stopping at either end of the song. */
export function shiftRange(range, deltaSec, durationSec) {
  'worklet';
  const lengthSec = getLengthSec(range);
  const maxStartSec = getMaxEndSec(durationSec) - lengthSec;
  const startSec = clampToTenth(range.startSec + deltaSec, 0, maxStartSec);
  return { startSec, endSec: roundToTenth(startSec + lengthSec) };
}

/** The times of an existing clip, or the first 15 s of a song that has no times yet. */
export function getInitialRange({ startSec = 0, endSec = DEFAULT_LENGTH_SEC, durationSec }) {
  return moveMarker({ startSec, endSec }, 'end', endSec, durationSec);
}
