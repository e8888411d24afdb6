import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useFieldBoxStyles } from '../../../components/Field';
import { SPACING, useTheme } from '../../../theme/theme';
import { CODE_LENGTH, parseSignInCode } from '../signInRules';

/** One box per digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeInput({ label, code, isInvalid, onChange }) {
  const boxStyles = useFieldBoxStyles();
  const { name: themeName } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              boxStyles.box,
              styles.box,
              isFocused && index === code.length && [boxStyles.focused, styles.currentBox],
              isInvalid && boxStyles.invalid,
            ]}
          >
            <AppText variant="heading" isTabular>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={themeName}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={text => onChange(parseSignInCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: { flex: 1, minHeight: 64, justifyContent: 'center', paddingHorizontal: 0 },
  currentBox: { borderWidth: 2 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
