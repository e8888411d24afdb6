import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { FONTS } from '../theme/theme';
import { AppText } from './AppText';
import { Field, useFieldBoxStyles } from './Field';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Touchable } from './Touchable';

/** A field that opens a sheet of `options`: `{value, label}`. `value` must be one of them. */
export function SelectField({ label, value, options, onChange, style }) {
  const boxStyles = useFieldBoxStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <Field label={label} style={style}>
      <Touchable
        aria-label={`${label}: ${selectedOption.label}`}
        style={boxStyles.box}
        onPress={handleOpen}
      >
        <AppText
          color={value === null ? 'textMuted' : 'text'}
          numberOfLines={1}
          style={styles.value}
        >
          {selectedOption.label}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options.map(option => ({
          label: option.label,
          isSelected: option === selectedOption,
          onPress: () => handleSelect(option),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, fontFamily: FONTS.medium },
});
