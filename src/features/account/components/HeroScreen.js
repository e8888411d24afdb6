import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { SPACING, createStylesHook } from '../../../theme/theme';
import { BrandHero } from './BrandHero';

/** The narrowest screen, at the default text size, on which a title in `hero` type takes 2 lines. */
const MIN_HERO_TITLE_WIDTH = 390;

/** The app's mark above a headline. `children` are the actions, which stay at the bottom. */
export function HeroScreen({ label, title, message, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
      >
        <BrandHero />
        <AppText variant="label" color="accentText">
          {label}
        </AppText>
        <AppText
          role="heading"
          variant={width / fontScale >= MIN_HERO_TITLE_WIDTH ? 'hero' : 'display'}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
      </ScrollView>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
    overflow: 'hidden',
  },
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
}));
