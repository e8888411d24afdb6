import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../store/ServicesContext';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { formatTime } from '../../../utils/formatTime';
import { getMarkerSec } from '../clipRange';

const STEP_SEC = 1;
const LONG_PRESS_STEP_SEC = 10;

function MarkerButton({ trimmer, marker, label }) {
  const styles = useStyles();
  const isActive = marker === trimmer.activeMarker;
  const timeText = formatTime(getMarkerSec(trimmer.range, marker));
  return (
    <Card
      role="radio"
      aria-label={`${label} ${timeText}`}
      aria-checked={isActive}
      isSelected={isActive}
      style={styles.markerButton}
      onPress={() => trimmer.actions.markerSelected(marker)}
    >
      <AppText variant="label" color={isActive ? 'accentText' : 'textMuted'}>
        {label}
      </AppText>
      <AppText variant="display" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {timeText}
      </AppText>
    </Card>
  );
}

/** `direction` is 1 for later and -1 for earlier. */
function StepButton({ trimmer: { activeMarker, actions }, direction }) {
  const styles = useStyles();
  const { haptics } = useServices();

  function handlePress() {
    actions.targetStepped({ target: activeMarker, deltaSec: direction * STEP_SEC });
    haptics.triggerSelection();
  }

  function handleLongPress() {
    actions.targetStepped({ target: activeMarker, deltaSec: direction * LONG_PRESS_STEP_SEC });
    haptics.triggerImpact();
  }

  return (
    <Touchable
      aria-label={`Move ${activeMarker} ${direction === 1 ? 'later' : 'earlier'}`}
      style={styles.stepButton}
      onPress={handlePress}
      onLongPress={handleLongPress}
    >
      <Icon name={direction === 1 ? 'plus' : 'minus'} size={32} />
    </Touchable>
  );
}

/** Shows both times, selects the active marker and steps it. */
export function MarkerControls({ trimmer }) {
  const styles = useStyles();
  return (
    <>
      <View role="radiogroup" aria-label="Marker to move" style={styles.row}>
        <MarkerButton trimmer={trimmer} marker="start" label="Start" />
        <MarkerButton trimmer={trimmer} marker="end" label="End" />
      </View>
      <View style={styles.row}>
        <StepButton trimmer={trimmer} direction={-1} />
        <View accessible style={styles.instructions}>
          <AppText variant="bodyStrong" isCentered>
            Move {trimmer.activeMarker} {STEP_SEC} sec
          </AppText>
          <AppText variant="caption" color="textMuted" isCentered>
            Hold to jump {LONG_PRESS_STEP_SEC}
          </AppText>
        </View>
        <StepButton trimmer={trimmer} direction={1} />
      </View>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  markerButton: { flex: 1, alignItems: 'center', padding: SPACING.sm, borderWidth: 2 },
  stepButton: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
  instructions: { width: 164, justifyContent: 'center' },
}));
