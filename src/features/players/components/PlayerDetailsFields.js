import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '../../../components/ErrorText';
import { FormTextField } from '../../../components/FormTextField';
import { SelectField } from '../../../components/SelectField';
import { SPACING } from '../../../theme/theme';
import { SPORTS } from '../../sports/sports';
import { PhotoField } from './PhotoField';

// Autofill would offer the operator's own name, and autocorrect would respell a child's.
const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false };

function buildPositionOptions(sport) {
  const positions = Object.entries(SPORTS[sport].positions);
  return [{ value: null, label: 'None' }, ...positions.map(([value, label]) => ({ value, label }))];
}

/** The photo, number, position and names. */
export function PlayerDetailsFields({ form, draft, sport, autoFocus, pickPhoto }) {
  const { control, setFocus, formState } = form;
  const { field: positionField } = useController({ control, name: 'position' });
  const jerseyErrorMessage = formState.errors.jersey?.message;

  return (
    <View style={styles.fields}>
      <View style={[styles.row, styles.photoRow]}>
        <PhotoField control={control} draft={draft} pickPhoto={pickPhoto} />
        <FormTextField
          control={control}
          name="jersey"
          label="Number"
          // The field is too narrow for its message, which goes below the row.
          errorMessage={null}
          isInvalid={Boolean(jerseyErrorMessage)}
          autoFocus={autoFocus}
          inputMode="numeric"
          returnKeyType="next"
          submitBehavior="submit"
          style={styles.jersey}
          onSubmitEditing={() => setFocus('firstName')}
        />
        <SelectField
          label="Position"
          value={positionField.value}
          options={buildPositionOptions(sport)}
          style={styles.flexibleField}
          onChange={positionField.onChange}
        />
      </View>
      {jerseyErrorMessage && <ErrorText message={jerseyErrorMessage} />}
      <View style={styles.row}>
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="firstName"
          label="First name"
          returnKeyType="next"
          submitBehavior="submit"
          style={styles.flexibleField}
          onSubmitEditing={() => setFocus('lastName')}
        />
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="lastName"
          label="Last name"
          placeholder="Optional"
          returnKeyType="done"
          style={styles.flexibleField}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  photoRow: { alignItems: 'flex-end' },
  jersey: { width: 76, marginLeft: SPACING.xs },
  flexibleField: { flex: 1 },
});
