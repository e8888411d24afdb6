import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING, createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

/** Places a label above a form control, and its error or hint below. */
export function Field({ label, hint, errorMessage, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      {children}
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});

/** The box that text inputs and selects share. */
export const useFieldBoxStyles = createStylesHook(colors => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
}));
