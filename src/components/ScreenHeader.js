import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function BackButton({ label = 'Go back', icon = 'arrow-left' }) {
  const navigation = useNavigation();
  return <IconButton label={label} icon={icon} onPress={() => navigation.goBack()} />;
}

/** A small label above a title, between two optional buttons. `left` defaults to a BackButton. */
export function ScreenHeader({ label, title, left = <BackButton />, right }) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{left}</View>
      <View style={styles.titles}>
        <AppText variant="label" color="accentText" isCentered numberOfLines={1}>
          {label}
        </AppText>
        <AppText role="heading" variant="title" isCentered numberOfLines={1}>
          {title}
        </AppText>
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  side: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  titles: { flex: 1 },
});
