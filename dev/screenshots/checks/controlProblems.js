import { MIN_TOUCH_SIZE } from '../../../src/theme/theme';
import { CONTROL_SELECTOR, describeElement, removeIconGlyphs } from './elements';

function getAccessibleName(control) {
  const labelElement = control.ariaLabelledByElements?.[0] ?? control;
  return control.ariaLabel || removeIconGlyphs(labelElement.textContent);
}

export function findLabelProblem(control) {
  if (!control.matches(CONTROL_SELECTOR)) {
    return `control without a role: ${describeElement(control)}`;
  }
  return getAccessibleName(control) ? null : `unlabeled control: ${describeElement(control)}`;
}

/** Measures the control's box. A browser has no hitSlop, so that does not count. */
export function findTouchSizeProblem(control) {
  const { offsetWidth, offsetHeight } = control;
  return Math.min(offsetWidth, offsetHeight) < MIN_TOUCH_SIZE
    ? `touch target ${offsetWidth}x${offsetHeight} pt: ${describeElement(control)}`
    : null;
}
