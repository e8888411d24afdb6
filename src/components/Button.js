import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  outline: { background: 'surface', foreground: 'text', border: 'border' },
  accentOutline: { background: 'surface', foreground: 'accentText', border: 'border' },
  dangerOutline: { background: 'surface', foreground: 'danger', border: 'border' },
  danger: { background: 'danger', foreground: 'surface' },
  inverse: { background: 'text', foreground: 'surface' },
  onAccent: { background: 'onAccent', foreground: 'white' },
  plain: { foreground: 'textMuted' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground, border } =
    VARIANTS[disabled && variant === 'primary' ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        border && styles.bordered,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 18 : 22} color={foreground} />}
      <AppText
        variant={isSmall ? 'captionStrong' : 'bodyStrong'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  small: {
    minHeight: MIN_TOUCH_SIZE,
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
