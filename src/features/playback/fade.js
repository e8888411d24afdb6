import { clampNumber } from '../../utils/clampNumber';

const FADE_DURATION_SEC = 1.5;

/** A clip fades over its last 1.5 s, or over its second half if it is shorter than 3 s. */
export function calculateFadeDurationSec({ startSec, endSec }) {
  return Math.min(FADE_DURATION_SEC, (endSec - startSec) / 2);
}

/** Returns the volume, from 1 down to 0, of a linear fade that has `remainingSec` left. */
export function calculateFadeVolume(remainingSec, fadeDurationSec) {
  return clampNumber(remainingSec / fadeDurationSec, 0, 1);
}
