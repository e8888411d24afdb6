import { createContext, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';

import { TYPOGRAPHY, useTheme } from '../theme/theme';

/** The largest system text scale that applies. A screen that cannot scroll provides a lower one. */
export const MaxFontScaleContext = createContext(2);

/** All text in the app. `variant` is a key of TYPOGRAPHY, and `color` a key of the theme's colors. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
        textProps.adjustsFontSizeToFit && styles.shrinkable,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // With a fixed lineHeight, iOS can shrink adjustsFontSizeToFit text all the way to 4 pt.
  shrinkable: { lineHeight: undefined },
  tabular: { fontVariant: ['tabular-nums'] },
});
