import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/theme';
import { Card } from './Card';
import { Touchable } from './Touchable';

/**
 * A card with two controls: a row named `label`, and `action` on its right. They are siblings,
 * because a screen reader cannot reach a control inside another.
 */
export function SplitCard({ label, action, isSelected, onPress, children }) {
  return (
    <Card isSelected={isSelected} style={styles.card}>
      <Touchable aria-label={label} style={styles.row} onPress={onPress}>
        {children}
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: SPACING.md },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: 10,
  },
});
