import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Field, useFieldBoxStyles } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../store/ServicesContext';
import { FONTS, SPACING } from '../../../theme/theme';
import { formatEventDate, formatTimeOfDay } from '../eventText';

const PICKERS = [
  { mode: 'date', label: 'Date', icon: 'calendar-month', formatValue: formatEventDate },
  { mode: 'time', label: 'Time', icon: 'clock-outline', formatValue: formatTimeOfDay },
];

/** The date and the time of the Date `value`. Each opens the phone's picker. */
export function StartTimeField({ value, onChange }) {
  const { DateTimeField } = useServices();
  const boxStyles = useFieldBoxStyles();
  const [openMode, setOpenMode] = useState(null);

  function togglePicker(mode) {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  }

  return (
    <>
      <View style={styles.row}>
        {PICKERS.map(({ mode, label, icon, formatValue }) => (
          <Field key={mode} label={label} style={styles.field}>
            <Touchable
              aria-label={`${label}: ${formatValue(value)}`}
              aria-expanded={mode === openMode}
              style={[boxStyles.box, mode === openMode && boxStyles.focused]}
              onPress={() => togglePicker(mode)}
            >
              <Icon name={icon} size={20} color="accentText" />
              <AppText style={styles.value}>{formatValue(value)}</AppText>
            </Touchable>
          </Field>
        ))}
      </View>
      {openMode && (
        <DateTimeField
          key={openMode}
          mode={openMode}
          value={value}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.lg },
  field: { flexGrow: 1 },
  value: { flexShrink: 1, fontFamily: FONTS.medium },
});
