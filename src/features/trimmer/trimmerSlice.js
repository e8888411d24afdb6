import { createSlice } from '@reduxjs/toolkit';

import { parseClipLength } from './clipLength';
import { getInitialRange, getMarkerSec, isSameRange, moveMarker, shiftRange } from './clipRange';
import { fitViewport } from './viewport';

// The draft of one Clip Trimmer screen, held by useReducer and not by the store.
// The `target` of an edit is a marker, or 'range' for both markers together.

export function createTrimmerState(clip) {
  const range = getInitialRange(clip);
  return {
    durationSec: clip.durationSec,
    range,
    viewport: fitViewport(range),
    activeMarker: 'start',
    isDragging: false,
    /** `{text, errorMessage, previousEndSec}` while the length field holds typed text. */
    lengthInput: null,
    /** `{target}`, a new object for each completed edit. */
    lastEdit: null,
  };
}

function completeEdit(state, target) {
  state.viewport = fitViewport(state.range);
  state.lastEdit = { target };
}

function applyRange(state, target, range) {
  if (!isSameRange(range, state.range)) {
    state.range = range;
    completeEdit(state, target);
  }
}

function beginEdit(state, target) {
  state.lengthInput = null;
  if (target !== 'range') {
    state.activeMarker = target;
  }
}

const trimmerSlice = createSlice({
  name: 'trimmer',
  initialState: null,
  reducers: {
    markerSelected(state, { payload: marker }) {
      state.activeMarker = marker;
    },
    targetStepped(state, { payload: { target, deltaSec } }) {
      const { range, durationSec } = state;
      const nextRange =
        target === 'range'
          ? shiftRange(range, deltaSec, durationSec)
          : moveMarker(range, target, getMarkerSec(range, target) + deltaSec, durationSec);
      beginEdit(state, target);
      applyRange(state, target, nextRange);
    },
    dragUpdated(state, { payload: { target, range } }) {
      beginEdit(state, target);
      state.isDragging = true;
      state.range = range;
      // The viewport stays fixed under a dragged marker, so that the marker follows the pointer.
      if (target === 'range') {
        state.viewport = fitViewport(range);
      }
    },
    dragEnded(state, { payload: { target } }) {
      if (state.isDragging) {
        state.isDragging = false;
        completeEdit(state, target);
      }
    },
    lengthTyped(state, { payload: text }) {
      const { startSec } = state.range;
      const { endSec, errorMessage } = parseClipLength(text, startSec, state.durationSec);
      // Typing `61` passes through the valid `6`, so invalid text restores the end before typing.
      const previousEndSec = state.lengthInput?.previousEndSec ?? state.range.endSec;
      state.lengthInput = { text, errorMessage, previousEndSec };
      applyRange(state, 'end', { startSec, endSec: endSec ?? previousEndSec });
    },
    lengthSubmitted(state) {
      if (!state.lengthInput?.errorMessage) {
        state.lengthInput = null;
      }
    },
  },
});

export const trimmerReducer = trimmerSlice.reducer;
export const trimmerActions = trimmerSlice.actions;
