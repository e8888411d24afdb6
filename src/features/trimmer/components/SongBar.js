import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { buildSliderProps } from '../../../components/sliderProps';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { formatTime } from '../../../utils/formatTime';
import { useSongBarGesture } from '../useTrimGestures';
import { calculateInsets } from '../viewport';

const SCREEN_READER_STEP_SEC = 5;
// Keeps the thumb of a short clip in a long song visible.
const THUMB_OVERHANG = 6;

/** The whole song, with a thumb that moves the clip without changing its length. */
export function SongBar({ trimmer }) {
  const styles = useStyles();
  const { range, durationSec, sharedRange, actions } = trimmer;
  const [barWidth, setBarWidth] = useState(0);
  const gesture = useSongBarGesture(trimmer, barWidth);
  const selectionStyle = useAnimatedStyle(() =>
    calculateInsets(sharedRange.value, { startSec: 0, endSec: durationSec }),
  );
  const sliderProps = buildSliderProps({
    label: 'Position in the song',
    valueText: `${formatTime(range.startSec)} to ${formatTime(range.endSec)}`,
    onStep: direction =>
      actions.targetStepped({ target: 'range', deltaSec: direction * SCREEN_READER_STEP_SEC }),
  });

  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="tag" color="textMuted">
        {formatTime(0)}
      </AppText>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          style={styles.bar}
          onLayout={event => setBarWidth(event.nativeEvent.layout.width)}
          {...sliderProps}
        >
          <View style={styles.track} />
          <Animated.View style={[styles.selection, selectionStyle]}>
            <View style={styles.thumb} />
          </Animated.View>
        </View>
      </GestureDetector>
      <AppText aria-hidden variant="tag" color="textMuted">
        {formatTime(Math.floor(durationSec))}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 10, borderRadius: RADIUS.round, backgroundColor: colors.border },
  selection: { position: 'absolute', top: 10, bottom: 10 },
  thumb: {
    flex: 1,
    marginHorizontal: -THUMB_OVERHANG,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
    borderColor: colors.accentText,
    backgroundColor: colors.accent,
  },
}));
