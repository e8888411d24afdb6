import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/theme';
import { Button } from './Button';

/** An editor's Save button, beside "Save and add another" for a new record. */
export function SaveButtons({ isNewRecord, onSave, onSaveAndAdd }) {
  return (
    <View style={styles.buttons}>
      {isNewRecord && (
        <Button
          label="Save and add another"
          variant="secondary"
          style={styles.saveAndAddButton}
          onPress={onSaveAndAdd}
        />
      )}
      <Button label="Save" style={styles.saveButton} onPress={onSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  saveAndAddButton: { flex: 2.4 },
  saveButton: { flex: 1 },
});
