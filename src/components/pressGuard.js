import { isWithinDoubleTapWindow } from '../utils/doubleTap';

const DOUBLE_TAP_RADIUS = 24;

let lastPress = {};

/**
 * Records a press, or returns false for the second tap of a double tap whose first tap put another
 * control under the finger, as Start does with Play. A screen reader's press has no position.
 */
export function acceptPress(controlId, { pageX, pageY } = {}) {
  const isSecondTapOnOtherControl =
    pageY > 0 &&
    controlId !== lastPress.controlId &&
    isWithinDoubleTapWindow(lastPress.timeMs) &&
    Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY) < DOUBLE_TAP_RADIUS;
  if (!isSecondTapOnOtherControl) {
    lastPress = { controlId, pageX, pageY, timeMs: Date.now() };
  }
  return !isSecondTapOnOtherControl;
}
