import fc from 'fast-check';

import { moveMarker, shiftRange } from './clipRange';
import { createTrimmerState, trimmerActions, trimmerReducer } from './trimmerSlice';

const { dragEnded, dragUpdated, lengthSubmitted, lengthTyped, targetStepped } = trimmerActions;

function reduceActions(...actions) {
  const initialState = createTrimmerState({ durationSec: 204, startSec: 42, endSec: 57 });
  return actions.reduce(trimmerReducer, initialState);
}

test('invalid text restores the end from before typing', () => {
  expect(reduceActions(lengthTyped('6'), lengthTyped('61')).range.endSec).toBe(57);
});

test('a length error remains after the field loses focus', () => {
  expect(reduceActions(lengthTyped('0'), lengthSubmitted()).lengthInput.text).toBe('0');
});

test('moving a marker discards invalid text', () => {
  const state = reduceActions(lengthTyped('0'), targetStepped({ target: 'end', deltaSec: 1 }));
  expect(state.lengthInput).toBeNull();
});

describe('a marker drag', () => {
  const drag = dragUpdated({ target: 'end', range: { startSec: 42, endSec: 60 } });

  test('keeps the viewport while in progress', () => {
    expect(reduceActions(drag).viewport).toEqual({ startSec: 37, endSec: 62 });
  });

  test('fits the viewport when it ends', () => {
    const state = reduceActions(drag, dragEnded({ target: 'end' }));
    expect(state.viewport).toEqual({ startSec: 36, endSec: 66 });
  });
});

describe('any sequence of edits', () => {
  // fc.double alone draws mostly values near 0.
  const buildSecondsArbitrary = (min, max) =>
    fc.oneof(
      fc.integer({ min: min * 1000, max: max * 1000 }).map(timeMs => timeMs / 1000),
      fc.double({ min, max, noNaN: true }),
    );
  const durationArbitrary = fc.oneof(buildSecondsArbitrary(1, 3), buildSecondsArbitrary(1, 600));
  const lengthTextArbitrary = fc.oneof(fc.string(), buildSecondsArbitrary(-1, 70).map(String));
  const editArbitrary = fc.record({
    kind: fc.constantFrom('step', 'drag', 'dragEnd', 'type', 'submit'),
    target: fc.constantFrom('start', 'end', 'range'),
    deltaSec: fc.constantFrom(-10, -1, 1, 10),
    dragSec: buildSecondsArbitrary(-700, 700),
    text: lengthTextArbitrary,
  });

  function buildAction({ range, durationSec }, { kind, target, deltaSec, dragSec, text }) {
    const draggedRange =
      target === 'range'
        ? shiftRange(range, dragSec, durationSec)
        : moveMarker(range, target, dragSec, durationSec);
    return {
      step: targetStepped({ target, deltaSec }),
      drag: dragUpdated({ target, range: draggedRange }),
      dragEnd: dragEnded({ target }),
      type: lengthTyped(text),
      submit: lengthSubmitted(),
    }[kind];
  }

  function expectValidRange({ range: { startSec, endSec }, durationSec }) {
    const [startTenths, endTenths] = [startSec, endSec].map(timeSec => Math.round(timeSec * 10));
    expect([startSec, endSec]).toEqual([startTenths / 10, endTenths / 10]);
    expect(startSec).toBeGreaterThanOrEqual(0);
    expect(endSec).toBeLessThanOrEqual(durationSec);
    expect(endTenths - startTenths).toBeGreaterThanOrEqual(10);
    expect(endTenths - startTenths).toBeLessThanOrEqual(600);
  }

  test('keeps the range inside the song, 1 to 60 s long, in multiples of 0.1 s', () => {
    const editsArbitrary = fc.array(editArbitrary, { maxLength: 30, size: 'max' });
    const property = fc.property(durationArbitrary, editsArbitrary, (durationSec, edits) => {
      let state = createTrimmerState({ durationSec });
      expectValidRange(state);
      for (const edit of edits) {
        state = trimmerReducer(state, buildAction(state, edit));
        expectValidRange(state);
      }
    });
    fc.assert(property, { seed: 20270417, numRuns: 300 });
  });
});
