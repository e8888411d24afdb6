import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Toggle } from '../../../components/Toggle';
import { Touchable } from '../../../components/Touchable';
import { SPACING, createStylesHook } from '../../../theme/theme';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { formatFullName } from '../../players/playerName';

// A drag that starts at touch down loses to the scroll view on Android, and leaves the row lifted.
const DRAG_DELAY_MS = 100;

/** `slotNumber` counts from 1, and is null for an excluded player. */
export function LineupRow({
  player,
  slotNumber,
  caption,
  pressLabel,
  isCurrent = false,
  isMoving,
  isReadOnly,
  onPress,
  onHandlePress,
  onDragStart,
  onIncludedChange,
}) {
  const styles = useStyles();
  const name = formatFullName(player);
  const isIncluded = slotNumber !== null;
  const textColor = isIncluded ? 'text' : 'textMuted';
  const slotText = isIncluded ? `Spot ${slotNumber}` : 'Not in the lineup';

  return (
    <Card isSelected={isCurrent} style={[styles.card, isMoving && styles.movingCard]}>
      <Touchable
        aria-label={`Move ${name}`}
        aria-selected={isMoving}
        disabled={isReadOnly}
        delayLongPress={DRAG_DELAY_MS}
        style={styles.handle}
        onPress={onHandlePress}
        onLongPress={onDragStart}
      >
        <Icon name="drag-horizontal-variant" color={isMoving ? 'accentText' : 'textMuted'} />
        <AppText variant="bodyStrong" color={textColor} isCentered isTabular style={styles.number}>
          {slotNumber ?? '–'}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={pressLabel ?? name}
        aria-valuetext={caption ?? slotText}
        disabled={isReadOnly}
        style={styles.player}
        onPress={onPress ?? onHandlePress}
        onLongPress={onDragStart}
      >
        <PlayerAvatar player={player} size={40} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={textColor} numberOfLines={2}>
            {name}
          </AppText>
          {caption && (
            <AppText
              variant="label"
              color={isCurrent ? 'accentText' : 'textMuted'}
              numberOfLines={1}
            >
              {caption}
            </AppText>
          )}
        </View>
      </Touchable>
      <Toggle
        label={`Include ${name}`}
        value={isIncluded}
        disabled={isReadOnly}
        onChange={onIncludedChange}
      />
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    minHeight: 60,
    flexDirection: 'row',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    padding: 0,
    paddingRight: SPACING.md,
  },
  movingCard: {
    borderColor: colors.accentText,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accentText,
  },
  handle: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  number: { minWidth: 36 },
  player: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  texts: { flex: 1 },
}));
