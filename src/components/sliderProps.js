const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Props that let a screen reader adjust a view. `onStep` receives 1 or -1. */
export function buildSliderProps({ label, valueText, onStep }) {
  return {
    accessible: true,
    // iOS derives the adjustable trait from this prop only, and not from role="slider".
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: event => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
