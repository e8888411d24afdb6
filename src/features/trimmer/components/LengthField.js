import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/Field';
import { PillGroup } from '../../../components/PillGroup';
import { TextBox } from '../../../components/TextField';
import { useServices } from '../../../store/ServicesContext';
import { FONTS, SPACING } from '../../../theme/theme';
import { formatCount } from '../../../utils/formatCount';
import { calculateFadeDurationSec } from '../../playback/fade';
import { getLengthSec } from '../clipRange';

const LABEL = 'Clip length';
// Stepping the start past the end leaves a clip of the minimum length, which is easy to overlook.
const SHORT_CLIP_SEC = 3;
const PRESET_OPTIONS = [10, 15, 20, 30].map(lengthSec => ({
  value: lengthSec,
  label: `${lengthSec}`,
  accessibleLabel: `${lengthSec} seconds`,
}));

export function LengthField({ trimmer: { range, lengthInput, actions } }) {
  const { haptics } = useServices();
  const lengthSec = getLengthSec(range);
  const errorMessage = lengthInput?.errorMessage;
  const fadeText = formatCount(calculateFadeDurationSec(range), 'second');
  const hint =
    lengthSec < SHORT_CLIP_SEC
      ? `Only ${formatCount(lengthSec, 'second')} long. Tap a length for more.`
      : `Fades out over the last ${fadeText}.`;

  function handlePresetChange(presetSec) {
    actions.lengthTyped(`${presetSec}`);
    actions.lengthSubmitted();
    haptics.triggerSelection();
    Keyboard.dismiss();
  }

  return (
    <Field label={LABEL} hint={hint} errorMessage={errorMessage}>
      <View style={styles.row}>
        <TextBox
          label={LABEL}
          value={lengthInput?.text ?? `${lengthSec}`}
          isInvalid={Boolean(errorMessage)}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          right={
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              sec
            </AppText>
          }
          style={styles.box}
          inputStyle={styles.input}
          onChangeText={actions.lengthTyped}
          onBlur={() => actions.lengthSubmitted()}
        />
        <PillGroup
          label="Common lengths"
          options={PRESET_OPTIONS}
          value={errorMessage ? null : lengthSec}
          style={styles.presets}
          onChange={handlePresetChange}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  box: { width: 116 },
  input: { fontFamily: FONTS.bold },
  presets: { flex: 1 },
});
