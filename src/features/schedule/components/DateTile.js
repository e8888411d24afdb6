import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { formatMonth } from '../eventText';

/** The month and day of the ISO string `date`. Decorative: the row's label must name the date. */
export function DateTile({ date }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <AppText variant="label" color="accentText">
        {formatMonth(date)}
      </AppText>
      <AppText variant="title">{new Date(date).getDate()}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
