import { StyleSheet } from 'react-native';

import { SPACING } from '../../../theme/theme';

export const ROW_ARTWORK_SIZE = 48;

/** The layout that song, artist and playlist rows share. */
export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 7 },
  texts: { flex: 1 },
});
