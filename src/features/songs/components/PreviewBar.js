import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SlideIn } from '../../../components/SlideIn';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';

/** Keeps Choose and Stop under the thumb after the previewed row has scrolled away. */
export function PreviewBar({ song, onChoose, onStop }) {
  const styles = useStyles();
  return (
    <SlideIn style={styles.bar}>
      <View style={styles.texts}>
        <AppText variant="label" color="accentText" numberOfLines={1}>
          Playing
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {song.title}
        </AppText>
      </View>
      <Button isSmall label="Choose" aria-label={`Choose ${song.title}`} onPress={onChoose} />
      <IconButton label="Stop preview" icon="stop" onPress={onStop} />
    </SlideIn>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
