import { formatTime } from '../../utils/formatTime';
import { MAX_LENGTH_SEC, MIN_LENGTH_SEC, getMaxEndSec, roundToTenth } from './clipRange';

// Matches `12.` too, which the field holds on the way to `12.5`.
const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/**
 * Interprets the length field's `text` for a clip that starts at `startSec`. Returns `{endSec}`, or
 * `{errorMessage}` with the cause.
 */
export function parseClipLength(text, startSec, durationSec) {
  const decimalText = text.normalize('NFKC').trim().replace(',', '.');
  if (decimalText !== '' && !DECIMAL_PATTERN.test(decimalText)) {
    return { errorMessage: 'Enter the seconds as a number, like 15 or 12.5.' };
  }
  const lengthSec = Number(decimalText);
  if (lengthSec < MIN_LENGTH_SEC || lengthSec > MAX_LENGTH_SEC) {
    return { errorMessage: `Enter a length from ${MIN_LENGTH_SEC} to ${MAX_LENGTH_SEC} seconds.` };
  }
  const endSec = roundToTenth(startSec + lengthSec);
  const maxEndSec = getMaxEndSec(durationSec);
  if (endSec > maxEndSec) {
    const remainingSec = roundToTenth(maxEndSec - startSec);
    const advice = startSec > 0 ? 'Shorten the clip or start earlier.' : 'Shorten the clip.';
    return {
      errorMessage: `The song ends ${remainingSec} sec after ${formatTime(startSec)}. ${advice}`,
    };
  }
  return { endSec };
}
