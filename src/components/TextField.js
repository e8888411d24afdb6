import { useContext, useState } from 'react';
import { TextInput, View } from 'react-native';

import { CONTROL_HEIGHT, FONTS, TYPOGRAPHY, createStylesHook, useTheme } from '../theme/theme';
import { MaxFontScaleContext } from './AppText';
import { Field, useFieldBoxStyles } from './Field';

/** The input box alone. `label` is its accessible name; `left` and `right` go inside the box. */
export function TextBox({
  label,
  isInvalid = false,
  left,
  right,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { name: themeName, colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid, style]}
    >
      {left}
      <TextInput
        aria-label={label}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accentText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputStyle]}
        {...inputProps}
      />
      {right}
    </View>
  );
}

export function TextField({ label, hint, errorMessage, style, ...textBoxProps }) {
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} style={style}>
      <TextBox label={label} isInvalid={Boolean(errorMessage)} {...textBoxProps} />
    </Field>
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: 0,
    fontFamily: FONTS.medium,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
