import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';

const TONES = {
  accent: { background: 'accentSubtle', foreground: 'accentText' },
  neutral: { background: 'surfaceRaised', foreground: 'textMuted' },
  danger: { background: 'dangerSubtle', foreground: 'danger' },
};

export function Tag({ label, tone = 'accent', style }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      <AppText variant="tag" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
  },
});
