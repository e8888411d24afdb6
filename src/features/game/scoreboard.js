import { SPORTS } from '../sports/sports';

const MIN_PERIOD = 1;
const MAX_PERIOD = 20;

/** The `{period, half}` one step (1 or -1) away, or null beyond the first or last period. */
export function findAdjacentPeriod({ period, half }, step) {
  if ((half === 'top' && step === 1) || (half === 'bottom' && step === -1)) {
    return { period, half: step === 1 ? 'bottom' : 'top' };
  }
  const nextPeriod = period + step;
  if (nextPeriod < MIN_PERIOD || nextPeriod > MAX_PERIOD) {
    return null;
  }
  const nextHalf = { top: 'bottom', bottom: 'top', none: 'none' }[half];
  return { period: nextPeriod, half: nextHalf };
}

/** `won`, `lost` or `tied`. */
export function getOutcome({ usScore, themScore }) {
  if (usScore === themScore) {
    return 'tied';
  }
  return usScore > themScore ? 'won' : 'lost';
}

/** The `half` that a period of `sport` starts in. */
export function getFirstHalf(sport) {
  return SPORTS[sport].hasHalves ? 'top' : 'none';
}
