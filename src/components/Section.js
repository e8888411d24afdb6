import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/theme';
import { AppText } from './AppText';

/** An uppercase section title. `children` are the section's actions. */
export function SectionHeader({ title, style, children }) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** A titled group of cards or controls in a form. */
export function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title}>{action}</SectionHeader>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  section: { gap: SPACING.sm },
});
