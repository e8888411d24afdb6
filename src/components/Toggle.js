import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import {
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  RADIUS,
  SPACING,
  createStylesHook,
} from '../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** A switch. `label` is its accessible name; `children` appear before it and also toggle it. */
export function Toggle({ label, value, onChange, disabled, children }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      style={styles.toggle}
      onPress={() => onChange(!value)}
    >
      {children}
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
      </View>
    </Touchable>
  );
}

/** A switch with a visible label and an optional description. */
export function ToggleRow({ label, description, ...toggleProps }) {
  const styles = useStyles();
  return (
    <Toggle label={label} {...toggleProps}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
    </Toggle>
  );
}

const useStyles = createStylesHook(colors => ({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.textMuted,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
