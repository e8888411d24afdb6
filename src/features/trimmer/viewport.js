// A viewport is the `{startSec, endSec}` that the zoomed bar shows. It can extend past the ends
// of the song, so that a marker there still has room for a thumb.

const MARGIN_RATIO = 1 / 3;
const MIN_MARGIN_SEC = 2;
const MAX_LABEL_COUNT = 6;

// Finest first. The last scale covers the viewport of the longest clip.
const RULER_SCALES = [
  { labelIntervalSec: 1, ticksPerLabel: 5 },
  { labelIntervalSec: 2, ticksPerLabel: 4 },
  { labelIntervalSec: 5, ticksPerLabel: 5 },
  { labelIntervalSec: 10, ticksPerLabel: 5 },
  { labelIntervalSec: 20, ticksPerLabel: 4 },
];

/** The viewport that centers `range`. */
export function fitViewport({ startSec, endSec }) {
  'worklet';
  const marginSec = Math.max((endSec - startSec) * MARGIN_RATIO, MIN_MARGIN_SEC);
  return { startSec: startSec - marginSec, endSec: endSec + marginSec };
}

/** The position of `timeSec`, from 0 at the left edge of `viewport` to 100 at its right edge. */
export function calculatePercent(timeSec, viewport) {
  'worklet';
  return (100 * (timeSec - viewport.startSec)) / (viewport.endSec - viewport.startSec);
}

/** The `left` and `right` styles of a view that covers `range`. */
export function calculateInsets(range, viewport) {
  'worklet';
  return {
    left: `${calculatePercent(range.startSec, viewport)}%`,
    right: `${100 - calculatePercent(range.endSec, viewport)}%`,
  };
}

/** Returns `{timeSec, hasLabel}` for each ruler tick that is inside both `viewport` and the song. */
export function listRulerTicks(viewport, durationSec) {
  const { labelIntervalSec, ticksPerLabel } = RULER_SCALES.find(
    scale => scale.labelIntervalSec * MAX_LABEL_COUNT > viewport.endSec - viewport.startSec,
  );
  const ticksPerSec = ticksPerLabel / labelIntervalSec;
  const firstIndex = Math.ceil(Math.max(viewport.startSec, 0) * ticksPerSec);
  const lastIndex = Math.floor(Math.min(viewport.endSec, durationSec) * ticksPerSec);
  const ticks = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    ticks.push({ timeSec: index / ticksPerSec, hasLabel: index % ticksPerLabel === 0 });
  }
  return ticks;
}
