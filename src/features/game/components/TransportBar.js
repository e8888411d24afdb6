import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../store/ServicesContext';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { selectIsIntroPlaying } from '../../playback/playbackSlice';
import {
  goToNextBatter,
  goToPreviousBatter,
  stopPlayback,
  toggleIntro,
} from '../transport/transportCommands';

function TransportButton({ label, icon, createCommand, isPrimary = false, style }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const color = isPrimary ? 'onAccent' : 'text';

  function handlePress() {
    // The command goes first, because everything before it delays the sound.
    dispatch(createCommand());
    haptics.triggerImpact();
  }

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isPrimary && styles.primaryButton, style]}
      onPress={handlePress}
    >
      <Icon name={icon} size={isPrimary ? 44 : 32} color={color} />
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

function PlayButton() {
  const isIntroPlaying = useSelector(selectIsIntroPlaying);
  return (
    <TransportButton
      label={isIntroPlaying ? 'Pause' : 'Play'}
      icon={isIntroPlaying ? 'pause' : 'play'}
      createCommand={toggleIntro}
      isPrimary
    />
  );
}

export function TransportBar({ isCompact }) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, isCompact && styles.compactBar]}>
      <TransportButton label="Back" icon="skip-previous" createCommand={goToPreviousBatter} />
      <TransportButton label="Stop" icon="stop" createCommand={stopPlayback} />
      <PlayButton />
      <TransportButton
        label="Next"
        icon="skip-next"
        createCommand={goToNextBatter}
        style={styles.nextButton}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: { height: 92, flexDirection: 'row', gap: SPACING.sm },
  compactBar: { height: 76 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
  },
  primaryButton: { flex: 1.9, backgroundColor: colors.accent },
  nextButton: { flex: 1.25 },
}));
