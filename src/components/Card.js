import { View } from 'react-native';

import { RADIUS, SPACING, createStylesHook } from '../theme/theme';
import { Touchable } from './Touchable';

/** A bordered surface. With `onPress` it is a control, and must not contain other controls. */
export function Card({ isSelected = false, style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, isSelected && styles.selected, style]} {...containerProps} />
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
}));
