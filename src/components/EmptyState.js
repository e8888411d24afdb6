import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { useIsShortWindow } from './useIsShortWindow';

/** Fills the remaining space with an empty, locked or error state. `children` are its actions. */
export function EmptyState({ icon, title, message, children }) {
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Badge icon={icon} size={isShortWindow ? 64 : 96} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  title: { marginTop: SPACING.sm },
  actions: { minWidth: 180, maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.md },
});
