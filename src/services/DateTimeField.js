import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';

const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' };

function InlinePicker({ mode, value, onChange }) {
  const { name: themeName, colors } = useTheme();
  return (
    <DateTimePicker
      mode={mode}
      display={IOS_DISPLAY_BY_MODE[mode]}
      value={value}
      themeVariant={themeName}
      accentColor={colors.accentText}
      style={styles.inlinePicker}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

// The library's Android component reopens its dialog whenever a callback prop changes, so this
// uses the imperative API that the library recommends.
function DialogPicker({ mode, value, onChange, onClose }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange(event, date) {
        onClose();
        onChange(date);
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

/**
 * Shows the phone's picker for the Date `value` while mounted: inline on iOS, and as a dialog on
 * Android, which calls `onClose` when it closes. `mode` is 'date' or 'time'; `onChange(date)`
 * receives `value` with only that part changed.
 */
export function DateTimeField(props) {
  return Platform.OS === 'ios' ? <InlinePicker {...props} /> : <DialogPicker {...props} />;
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
