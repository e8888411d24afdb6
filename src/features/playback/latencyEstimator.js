import { clampNumber } from '../../utils/clampNumber';

// A longer lag is a slow load, or a wireless speaker's buffer, which delays speech equally.
const MAX_LATENCY_MS = 100;

/**
 * Estimates how long a call to the audio player takes to be heard, from how far the position of
 * the latest clip lags behind the clock. The estimate is 0 until a clip has played.
 */
export function createLatencyEstimator() {
  let latencyMs = 0;
  let measurement;

  return {
    recordPlay(positionSec) {
      measurement = { startSec: positionSec, startMs: Date.now(), minLagMs: Infinity };
    },
    recordProgress(positionSec) {
      const playedMs = (positionSec - measurement.startSec) * 1000;
      if (playedMs > 0) {
        // An event can be delivered late but never early, so the smallest lag is the true one.
        const lagMs = Date.now() - measurement.startMs - playedMs;
        measurement.minLagMs = Math.min(measurement.minLagMs, lagMs);
        latencyMs = clampNumber(Math.round(measurement.minLagMs), 0, MAX_LATENCY_MS);
      }
    },
    getLatencyMs: () => latencyMs,
  };
}
