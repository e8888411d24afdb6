import { findContrastProblem } from './contrastProblem';
import { findLabelProblem, findTouchSizeProblem } from './controlProblems';
import { listControls, listTextElements } from './elements';
import { findOverflowProblem } from './overflowProblem';

/** Runs in the page. Returns one message for each layout or accessibility problem on the screen. */
export function findScreenProblems() {
  // The contrast check finds backgrounds by hit testing, which skips `pointer-events: none`.
  // An important rule in a layer overrides the important rules of react-native-web.
  const hitTestStyle = document.createElement('style');
  hitTestStyle.textContent = '@layer { #root * { pointer-events: auto !important } }';
  document.head.append(hitTestStyle);

  const controls = listControls();
  const textElements = listTextElements();
  const problems = [
    textElements.length === 0 ? 'the screen shows no text' : null,
    ...controls.map(findLabelProblem),
    ...controls.map(findTouchSizeProblem),
    ...[...controls, ...textElements].map(findOverflowProblem),
    ...textElements.map(findContrastProblem),
  ];

  hitTestStyle.remove();
  return problems.filter(Boolean);
}
