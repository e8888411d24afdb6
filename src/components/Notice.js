import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useErrorAnnouncement } from './useErrorAnnouncement';

const TONES = {
  accent: { background: 'accentSubtle', border: 'accentBorder', foreground: 'accentText' },
  danger: { background: 'dangerSubtle', border: 'danger', foreground: 'danger' },
};

/** An inline message. `children` is an optional small action on its right. */
export function Notice({ title, message, icon, tone = 'accent', style, children }) {
  const { colors } = useTheme();
  const { background, border, foreground } = TONES[tone];
  const defaultIcon = tone === 'danger' ? 'alert-circle' : 'information';
  useErrorAnnouncement(tone === 'danger' && (message ?? title));
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      <Icon name={icon ?? defaultIcon} color={foreground} />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        {message ? <AppText variant="caption">{message}</AppText> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  texts: { flex: 1 },
});
