import { TRANSPARENT, describeElement, listAncestors } from './elements';

const TOLERANCE_PX = 1;

function isHorizontalScroller(element) {
  return ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
}

function hasVisibleEdge(element) {
  const { backgroundColor, borderRightWidth, overflowX } = getComputedStyle(element);
  return backgroundColor !== TRANSPARENT || borderRightWidth !== '0px' || overflowX !== 'visible';
}

/** Returns the screen and each card or button around the element, which must all contain it. */
function listContainers(ancestors) {
  // An absolutely positioned element, such as a badge, overlaps its parent's edge on purpose.
  const positionedIndex = ancestors.findIndex(
    ancestor => getComputedStyle(ancestor).position === 'absolute',
  );
  const flowAncestors = positionedIndex < 0 ? ancestors : ancestors.slice(0, positionedIndex + 1);
  return [...flowAncestors.filter(hasVisibleEdge), document.body];
}

export function findOverflowProblem(element) {
  // The box of a nested Text extends past the ellipsis of its parent, so measure the parent.
  const ancestors = listAncestors(element).filter(
    ancestor => getComputedStyle(ancestor).display !== 'inline',
  );
  if (ancestors.slice(1).some(isHorizontalScroller)) {
    return null;
  }
  const { left, right } = ancestors[0].getBoundingClientRect();
  const overflowPx = Math.max(
    ...listContainers(ancestors)
      .map(container => container.getBoundingClientRect())
      .flatMap(bounds => [bounds.left - left, right - bounds.right]),
  );
  return overflowPx > TOLERANCE_PX
    ? `horizontal overflow of ${Math.round(overflowPx)} pt: ${describeElement(element)}`
    : null;
}
