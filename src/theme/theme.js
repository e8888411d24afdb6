import { StyleSheet, useColorScheme } from 'react-native';

const SHARED_COLORS = {
  accent: '#FFCC00',
  onAccent: '#000000',
  onAccentSubtle: '#00000033',
  accentBorder: '#FFCC0073',
  backdrop: '#000000A6',
  white: '#FFFFFF',
};

const THEMES = {
  dark: {
    name: 'dark',
    colors: {
      ...SHARED_COLORS,
      background: '#000000',
      surface: '#161616',
      surfaceRaised: '#242424',
      border: '#2E2E2E',
      text: '#FFFFFF',
      textMuted: '#A0AAB5',
      accentText: '#FFCC00',
      accentSubtle: '#2A2305',
      danger: '#FF6B60',
      dangerSubtle: '#2E1210',
    },
  },
  light: {
    name: 'light',
    colors: {
      ...SHARED_COLORS,
      background: '#F5F7FA',
      surface: '#FFFFFF',
      surfaceRaised: '#E9ECF1',
      border: '#DDE1E7',
      text: '#111111',
      textMuted: '#53585F',
      accentText: '#705400',
      accentSubtle: '#FFF4C7',
      danger: '#C0261B',
      dangerSubtle: '#FDECEA',
    },
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { tag: 6, pill: 10, control: 14, card: 16, sheet: 24, round: 999 };
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const MOTION_DURATION_MS = 200;

/** Each weight is its own family, named by its PostScript name, which both platforms resolve. */
export const FONTS = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

export const TYPOGRAPHY = StyleSheet.create({
  label: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  tag: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  display: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  hero: { fontFamily: FONTS.extraBold, fontSize: 44, lineHeight: 50, letterSpacing: -0.8 },
});

export function useTheme() {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** Returns a hook for the style sheet that `buildStyles(colors)` describes, built once per theme. */
export function createStylesHook(buildStyles) {
  const stylesByThemeName = {};
  return function useStyles() {
    const { name, colors } = useTheme();
    stylesByThemeName[name] ??= StyleSheet.create(buildStyles(colors));
    return stylesByThemeName[name];
  };
}
