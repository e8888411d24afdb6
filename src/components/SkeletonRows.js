import { View } from 'react-native';

import { RADIUS, SPACING, createStylesHook } from '../theme/theme';

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%', '66%', '44%', '58%', '72%'];

/** The loading state of a list. `label` says what is loading. */
export function SkeletonRows({ label }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={styles.thumbnail} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.subtitle]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  list: { flex: 1, gap: SPACING.lg, padding: SPACING.lg, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 14, borderRadius: RADIUS.tag, backgroundColor: colors.surfaceRaised },
  subtitle: { width: '34%', height: 10 },
}));
