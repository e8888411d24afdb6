import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/theme';
import { formatTime } from '../../../utils/formatTime';

/** A countdown that becomes a button at zero. A disabled button would be unreadable in sunlight. */
export function ResendCodeButton({ remainingSec, isLoading, onPress }) {
  if (remainingSec > 0) {
    return (
      <View style={styles.countdown}>
        <Icon name="timer-outline" size={18} color="textMuted" />
        <AppText variant="captionStrong" color="textMuted" isTabular>
          Resend in {formatTime(remainingSec)}
        </AppText>
      </View>
    );
  }
  return (
    <Button
      label="Send a new code"
      icon="email-fast-outline"
      variant="accentOutline"
      isSmall
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
