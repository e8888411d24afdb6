import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../theme/theme';

/**
 * Moves its content into position from `offsetY` on mount; change its `key` to repeat that.
 * withTiming completes at once under Reduce Motion.
 */
export function SlideIn({ offsetY = 16, style, ...viewProps }) {
  const translateY = useSharedValue(offsetY);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.value }] }));

  useEffect(() => {
    translateY.value = withTiming(0, { duration: MOTION_DURATION_MS });
  }, [translateY]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
