import { useCallback, useMemo } from 'react';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../store/ServicesContext';
import { MIN_TOUCH_SIZE } from '../../theme/theme';
import { clampNumber } from '../../utils/clampNumber';
import { getLengthSec, getMarkerSec, isSameRange, moveMarker, shiftRange } from './clipRange';
import { fitViewport } from './viewport';

// The axis on which a pointer first travels this far decides between a drag and a scroll.
const TOUCH_SLOP = 8;

/**
 * A horizontal pan that sets the range to the worklet `calculateRange(origin, translationX)`, where
 * `origin` is the `{range, x}` at activation. The config is memoized because each update renders.
 */
function useRangePan({ sharedRange, sharedViewport, actions }, target, calculateRange) {
  const { triggerSelection } = useServices().haptics;
  const { dragUpdated, dragEnded } = actions;
  const origin = useSharedValue(null);

  const config = useMemo(
    () => ({
      testID: `${target}-pan`,
      activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
      failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
      onActivate: event => {
        'worklet';
        origin.value = { range: sharedRange.value, x: event.x };
        scheduleOnRN(triggerSelection);
      },
      onUpdate: event => {
        'worklet';
        const range = calculateRange(origin.value, event.translationX);
        if (isSameRange(range, sharedRange.value)) {
          return;
        }
        sharedRange.value = range;
        if (target === 'range') {
          sharedViewport.value = fitViewport(range);
        }
        scheduleOnRN(dragUpdated, { target, range });
      },
      onDeactivate: () => {
        'worklet';
        scheduleOnRN(dragEnded, { target });
      },
    }),
    [
      calculateRange,
      dragEnded,
      dragUpdated,
      origin,
      sharedRange,
      sharedViewport,
      target,
      triggerSelection,
    ],
  );
  return usePanGesture(config);
}

/** Drags `marker` within the viewport of a zoomed bar that is `barWidth` points wide. */
export function useMarkerGesture(trimmer, marker, barWidth) {
  const { durationSec } = trimmer;
  const calculateRange = useCallback(
    ({ range }, translationX) => {
      'worklet';
      const { startSec, endSec } = fitViewport(range);
      const deltaSec = (translationX / barWidth) * (endSec - startSec);
      const targetSec = clampNumber(getMarkerSec(range, marker) + deltaSec, startSec, endSec);
      return moveMarker(range, marker, targetSec, durationSec);
    },
    [barWidth, durationSec, marker],
  );
  return useRangePan(trimmer, marker, calculateRange);
}

/** Drags the range along the whole-song bar. A touch away from the range first centers it there. */
export function useSongBarGesture(trimmer, barWidth) {
  const { durationSec, sharedRange } = trimmer;
  const { targetStepped } = trimmer.actions;

  const calculateRange = useCallback(
    ({ range, x }, translationX) => {
      'worklet';
      const secPerPoint = durationSec / barWidth;
      const offsetSec = x * secPerPoint - (range.startSec + range.endSec) / 2;
      const hitWidthSec = Math.max(getLengthSec(range), MIN_TOUCH_SIZE * secPerPoint);
      const jumpSec = Math.abs(offsetSec) > hitWidthSec / 2 ? offsetSec : 0;
      return shiftRange(range, jumpSec + translationX * secPerPoint, durationSec);
    },
    [barWidth, durationSec],
  );

  const tapConfig = useMemo(
    () => ({
      testID: 'range-tap',
      maxDistance: TOUCH_SLOP,
      onActivate: event => {
        'worklet';
        const range = sharedRange.value;
        const deltaSec = calculateRange({ range, x: event.x }, 0).startSec - range.startSec;
        scheduleOnRN(targetStepped, { target: 'range', deltaSec });
      },
    }),
    [calculateRange, sharedRange, targetStepped],
  );

  const pan = useRangePan(trimmer, 'range', calculateRange);
  const tap = useTapGesture(tapConfig);
  return useCompetingGestures(pan, tap);
}
