import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS, createStylesHook } from '../../../theme/theme';
import { clampNumber } from '../../../utils/clampNumber';
import { calculatePercent } from '../viewport';
import { HANDLE_WIDTH, MarkerHandle } from './MarkerHandle';
import { RULER_LABEL_HEIGHT, Ruler } from './Ruler';
import { Selection } from './Selection';

const PLAYHEAD_WIDTH = 3;

function Playhead({ trimmer: { sharedRange, sharedViewport }, sharedPositionSec }) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const { startSec, endSec } = sharedRange.value;
    const positionSec = clampNumber(sharedPositionSec.value, startSec, endSec);
    return { left: `${calculatePercent(positionSec, sharedViewport.value)}%` };
  });
  return <Animated.View style={[styles.playhead, positionStyle]} />;
}

/** The part of the song around the clip, with its markers, its fade and the playhead. */
export function ZoomedBar({ trimmer, preview }) {
  const styles = useStyles();
  const [barWidth, setBarWidth] = useState(0);
  return (
    <View style={styles.track}>
      <View
        testID="zoomed-bar"
        style={styles.bar}
        onLayout={event => setBarWidth(event.nativeEvent.layout.width)}
      >
        <Selection trimmer={trimmer} />
        <Ruler viewport={trimmer.viewport} durationSec={trimmer.durationSec} />
        {preview.isPlaying && (
          <Playhead trimmer={trimmer} sharedPositionSec={preview.sharedPositionSec} />
        )}
        <MarkerHandle trimmer={trimmer} marker="start" barWidth={barWidth} />
        <MarkerHandle trimmer={trimmer} marker="end" barWidth={barWidth} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexGrow: 1,
    minHeight: 56,
    marginBottom: RULER_LABEL_HEIGHT,
    // A marker at the edge of the viewport keeps its handle on the track.
    paddingHorizontal: HANDLE_WIDTH,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  bar: { flexGrow: 1 },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: PLAYHEAD_WIDTH,
    marginLeft: -PLAYHEAD_WIDTH / 2,
    backgroundColor: colors.text,
  },
}));
