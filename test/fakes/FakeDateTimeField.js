import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { TextInput } from 'react-native';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** `2027-04-17` or `17:30`, in local time. */
export const formatPickerText = (mode, value) => format(value, PATTERN_BY_MODE[mode]);

/** Returns `value` with its date or its time, according to `mode`, replaced by `text`. */
export function applyPickerText(mode, value, text) {
  const parts = {
    date: formatPickerText('date', value),
    time: formatPickerText('time', value),
    [mode]: text,
  };
  const pattern = `${PATTERN_BY_MODE.date} ${PATTERN_BY_MODE.time}`;
  return parse(`${parts.date} ${parts.time}`, pattern, value);
}

/** A text input labeled `date picker` or `time picker`. Like Android's dialog, it closes on a change. */
export function FakeDateTimeField({ mode, value, onChange, onClose }) {
  function handleChangeText(text) {
    onClose();
    onChange(applyPickerText(mode, value, text));
  }
  return (
    <TextInput
      aria-label={`${mode} picker`}
      value={formatPickerText(mode, value)}
      onChangeText={handleChangeText}
    />
  );
}
