import { View } from 'react-native';

import { SPACING, createStylesHook } from '../theme/theme';

/** Holds a screen's main actions within reach of a thumb. */
export function ScreenFooter({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.footer, style]} {...viewProps} />;
}

const useStyles = createStylesHook(colors => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.background,
  },
}));
