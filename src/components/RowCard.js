import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

/** A card with a title and a subtitle between `left` and `right`; a chevron when it can be pressed. */
export function RowCard({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  left,
  right,
  style,
  ...cardProps
}) {
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      {left}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color={subtitleColor} numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      {right ?? (cardProps.onPress && <Icon name="chevron-right" color="textMuted" />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
});
