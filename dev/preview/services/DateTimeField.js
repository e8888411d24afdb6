import { isValid } from 'date-fns/isValid';

import { CONTROL_HEIGHT, FONTS, RADIUS, SPACING, useTheme } from '../../../src/theme/theme';
import { applyPickerText, formatPickerText } from '../../../test/fakes/FakeDateTimeField';

/** The browser's date or time input, where iOS shows its inline picker. */
export function PreviewDateTimeField({ mode, value, onChange }) {
  const { name: themeName, colors } = useTheme();
  const style = {
    height: CONTROL_HEIGHT,
    padding: `0 ${SPACING.lg}px`,
    border: 'none',
    borderRadius: RADIUS.control,
    background: colors.surfaceRaised,
    color: colors.text,
    colorScheme: themeName,
    font: `17px ${FONTS.medium}`,
  };

  function handleChange(event) {
    const date = applyPickerText(mode, value, event.target.value);
    // The input's value is empty while it is partly filled.
    if (isValid(date)) {
      onChange(date);
    }
  }

  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      autoFocus
      defaultValue={formatPickerText(mode, value)}
      style={style}
      onChange={handleChange}
    />
  );
}
