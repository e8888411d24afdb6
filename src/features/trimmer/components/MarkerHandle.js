import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { buildSliderProps } from '../../../components/sliderProps';
import { RADIUS, createStylesHook } from '../../../theme/theme';
import { formatTime } from '../../../utils/formatTime';
import { getMarkerSec } from '../clipRange';
import { useMarkerGesture } from '../useTrimGestures';
import { calculatePercent } from '../viewport';

export const HANDLE_WIDTH = 22;
const TOUCH_PADDING = 16;
const LABEL_BY_MARKER = { start: 'Start marker', end: 'End marker' };

/** A draggable marker. It is drawn outside the selection, with its inner edge at the marker's time. */
export function MarkerHandle({ trimmer, marker, barWidth }) {
  const styles = useStyles();
  const { range, activeMarker, sharedRange, sharedViewport, actions } = trimmer;
  const isActive = marker === activeMarker;
  const gesture = useMarkerGesture(trimmer, marker, barWidth);
  const positionStyle = useAnimatedStyle(() => ({
    left: `${calculatePercent(getMarkerSec(sharedRange.value, marker), sharedViewport.value)}%`,
  }));
  const sliderProps = buildSliderProps({
    label: LABEL_BY_MARKER[marker],
    valueText: formatTime(getMarkerSec(range, marker)),
    onStep: deltaSec => actions.targetStepped({ target: marker, deltaSec }),
  });
  const isStart = marker === 'start';

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        style={[styles.touchArea, isStart && styles.startTouchArea, positionStyle]}
        {...sliderProps}
      >
        <View
          style={[
            styles.handle,
            isStart ? styles.startHandle : styles.endHandle,
            isActive && styles.activeHandle,
          ]}
        >
          <View style={[styles.grip, isActive && styles.activeGrip]} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors => ({
  touchArea: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_WIDTH + 2 * TOUCH_PADDING,
    marginLeft: -TOUCH_PADDING,
    paddingHorizontal: TOUCH_PADDING,
  },
  startTouchArea: { marginLeft: -TOUCH_PADDING - HANDLE_WIDTH },
  handle: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.text },
  startHandle: { borderTopLeftRadius: RADIUS.pill, borderBottomLeftRadius: RADIUS.pill },
  endHandle: { borderTopRightRadius: RADIUS.pill, borderBottomRightRadius: RADIUS.pill },
  activeHandle: { backgroundColor: colors.accent },
  grip: {
    width: 7,
    height: 20,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.surface,
  },
  activeGrip: { borderColor: colors.onAccent },
}));
