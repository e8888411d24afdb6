import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TYPOGRAPHY, createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { BrandHero } from './BrandHero';

/** Sizes the title by the screen's width, so that each of its lines fits on every phone. */
function buildTitleStyle(screenWidth) {
  const fontSize = Math.min(Math.round(screenWidth / 10), TYPOGRAPHY.hero.fontSize);
  return { fontSize, lineHeight: Math.round(fontSize * 1.15) };
}

/** The app's mark above a headline. `children` are the actions at the bottom. */
export function HeroScreen({ label, title, message, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <BrandHero />
      <AppText variant="label" color="accentText">
        {label}
      </AppText>
      <AppText
        role="heading"
        variant="hero"
        allowFontScaling={false}
        style={buildTitleStyle(width)}
      >
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.xl, overflow: 'hidden' },
  actions: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
}));
