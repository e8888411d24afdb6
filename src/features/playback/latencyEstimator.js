import { clampNumber } from '../../utils/clampNumber';

// A longer lag is a slow load, or a wireless speaker's buffer, which delays speech equally.
const MAX_LATENCY_MS = 100;
// The median of this many events discards late ones and the player's first, extrapolated ones.
const SAMPLE_COUNT = 9;

/**
 * Estimates how long a call to the audio player takes to be heard, from how far the reported
 * position lags behind the clock. The estimate is 0 until a clip has played.
 */
export function createLatencyEstimator() {
  const recentLagsMs = new Array(SAMPLE_COUNT).fill(0);
  let startSec;
  let startMs;

  return {
    recordPlay(positionSec) {
      startSec = positionSec;
      startMs = Date.now();
    },
    recordProgress(positionSec) {
      recentLagsMs.shift();
      recentLagsMs.push(Date.now() - startMs - (positionSec - startSec) * 1000);
    },
    getLatencyMs() {
      const sortedLagsMs = [...recentLagsMs].sort((first, second) => first - second);
      const medianLagMs = sortedLagsMs[Math.floor(SAMPLE_COUNT / 2)];
      return clampNumber(Math.round(medianLagMs), 0, MAX_LATENCY_MS);
    },
  };
}
