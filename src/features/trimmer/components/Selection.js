import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createStylesHook, useTheme } from '../../../theme/theme';
import { calculateFadeDurationSec } from '../../playback/fade';
import { getLengthSec } from '../clipRange';
import { calculateInsets } from '../viewport';

/** The clip between the markers. Its fill fades out where the audio does. */
export function Selection({ trimmer }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const { range, sharedRange, sharedViewport } = trimmer;
  const insetStyle = useAnimatedStyle(() =>
    calculateInsets(sharedRange.value, sharedViewport.value),
  );
  const fadePercent = (100 * calculateFadeDurationSec(range)) / getLengthSec(range);

  return (
    <Animated.View style={[styles.selection, insetStyle]}>
      <View style={styles.fill}>
        <View style={styles.fullVolume} />
        <View style={{ width: `${fadePercent}%` }}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 1 1"
            preserveAspectRatio="none"
            style={StyleSheet.absoluteFill}
          >
            <Defs>
              <LinearGradient id={gradientId}>
                <Stop offset="0" stopColor={colors.accent} stopOpacity={1} />
                <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Rect width={1} height={1} fill={`url(#${gradientId})`} />
          </Svg>
        </View>
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: colors.accent,
  },
  fill: { flex: 1, flexDirection: 'row', opacity: 0.35 },
  fullVolume: { flex: 1, backgroundColor: colors.accent },
}));
