const DOUBLE_TAP_WINDOW_MS = 300;

export function isWithinDoubleTapWindow(previousTapTimeMs) {
  return Math.abs(Date.now() - previousTapTimeMs) < DOUBLE_TAP_WINDOW_MS;
}
