import { bindActionCreators } from '@reduxjs/toolkit';
import { useEffect, useMemo, useReducer } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../theme/theme';
import { createTrimmerState, trimmerActions, trimmerReducer } from './trimmerSlice';

/**
 * Returns the fields of createTrimmerState, the bound `actions`, and `sharedRange` and
 * `sharedViewport`, from which the bars are drawn on the UI thread. A drag writes the shared values
 * and reports to the state; every other edit goes the opposite way.
 */
export function useTrimmer(clip) {
  const [state, dispatch] = useReducer(trimmerReducer, clip, createTrimmerState);
  const actions = useMemo(() => bindActionCreators(trimmerActions, dispatch), []);
  const { range, viewport, isDragging } = state;
  const sharedRange = useSharedValue(range);
  const sharedViewport = useSharedValue(viewport);

  useEffect(() => {
    if (!isDragging) {
      sharedRange.value = range;
      sharedViewport.value = withTiming(viewport, { duration: MOTION_DURATION_MS });
    }
  }, [isDragging, range, sharedRange, sharedViewport, viewport]);

  return { ...state, actions, sharedRange, sharedViewport };
}
