import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Card } from './Card';

/** A card with an icon and two texts that wrap, above `children`. */
export function SummaryCard({
  icon,
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  right,
  children,
}) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge icon={icon} />
        <View style={styles.texts}>
          <AppText variant={titleVariant}>{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        </View>
        {right}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
