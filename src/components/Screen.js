import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme';

/** The root of a screen. Set `hasBottomInset` to false where a tab bar or list covers the inset. */
export function Screen({ hasBottomInset = true, style, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top, paddingBottom: hasBottomInset ? insets.bottom : 0 };
  return <View style={[styles.screen, insetStyle, style]}>{children}</View>;
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
