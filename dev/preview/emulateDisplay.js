import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function calculateScaledTextStyle(props, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

/** react-native-web has no system text size, so this applies a phone's rules to its components. */
function emulateFontScale(fontScale) {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, calculateScaledTextStyle(props, fontScale)] }, ref);
  }
}

/** Applies the URL parameters `topInset`, `bottomInset` (both in points) and `fontScale`. */
export function emulateDisplay({ topInset, bottomInset, fontScale }) {
  const { style } = document.documentElement;
  if (topInset) {
    style.setProperty('--top-inset', `${topInset}px`);
  }
  if (bottomInset) {
    style.setProperty('--bottom-inset', `${bottomInset}px`);
  }
  if (fontScale) {
    emulateFontScale(Number(fontScale));
  }
}
