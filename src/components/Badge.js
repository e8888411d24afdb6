import { View } from 'react-native';

import { RADIUS, createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A decorative circle that holds an icon or up to two characters. */
export function Badge({ icon, text, size = 48, isOnAccent = false, children }) {
  const styles = useStyles();
  const color = isOnAccent ? 'accent' : 'accentText';
  const fontSize = Math.round(size * 0.4);
  return (
    <View
      aria-hidden
      style={[styles.badge, isOnAccent && styles.onAccent, { width: size, height: size }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.5)} color={color} />
      ) : (
        <AppText
          variant="title"
          color={color}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
        >
          {text}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSubtle,
  },
  onAccent: { borderWidth: 3, borderColor: colors.onAccent, backgroundColor: colors.onAccent },
}));
