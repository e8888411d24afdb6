import { useContext } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { AppText, MaxFontScaleContext } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Toggle } from '../../../components/Toggle';
import { Touchable } from '../../../components/Touchable';
import { SPACING, TYPOGRAPHY, createStylesHook } from '../../../theme/theme';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { formatFullName } from '../../players/playerName';

const DRAG_START_DELAY_MS = 200;
const HANDLE_WIDTH = 70;
const ROW_MARGIN = SPACING.xs;

/** The distance from the left edge of the list to the right edge of the handles. */
export const HANDLE_COLUMN_WIDTH = SPACING.lg + HANDLE_WIDTH;

/** The height of every row, margins included: room for two lines at the current text size. */
export function useLineupRowHeight() {
  const fontScale = Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));
  const textHeight = 2 * TYPOGRAPHY.bodyStrong.lineHeight * Math.max(fontScale, 1);
  return Math.ceil(textHeight) + SPACING.xl;
}

/** A read-only row keeps its text at full contrast, which a disabled Touchable would not. */
function RowControl({ isReadOnly, style, children, ...touchableProps }) {
  return isReadOnly ? (
    <View style={style}>{children}</View>
  ) : (
    <Touchable style={style} {...touchableProps}>
      {children}
    </Touchable>
  );
}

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
  const height = useLineupRowHeight() - 2 * ROW_MARGIN;
  const name = formatFullName(player);
  const isIncluded = slotNumber !== null;
  const textColor = isIncluded ? 'text' : 'textMuted';
  const slotText = isIncluded ? `Spot ${slotNumber}` : 'Not in the lineup';

  return (
    <Card isSelected={isCurrent} style={[styles.card, isMoving && styles.movingCard, { height }]}>
      <RowControl
        aria-label={`Move ${name}`}
        aria-selected={isMoving}
        isReadOnly={isReadOnly}
        delayLongPress={DRAG_START_DELAY_MS}
        style={styles.handle}
        onPress={onHandlePress}
        // Unlike onPressIn, this starts no drag for a plain tap.
        onPressMove={onDragStart}
        onLongPress={onDragStart}
      >
        <Icon
          name={isReadOnly ? 'lock-outline' : 'drag-horizontal-variant'}
          color={isMoving ? 'accentText' : 'textMuted'}
        />
        <AppText
          variant="bodyStrong"
          color={textColor}
          isCentered
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.number}
        >
          {slotNumber ?? '–'}
        </AppText>
      </RowControl>
      <RowControl
        aria-label={pressLabel ?? name}
        aria-valuetext={caption ?? slotText}
        isReadOnly={isReadOnly}
        style={styles.player}
        onPress={onPress ?? onHandlePress}
      >
        <PlayerAvatar player={player} size={40} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={textColor} numberOfLines={caption ? 1 : 2}>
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
      </RowControl>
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
    flexDirection: 'row',
    marginHorizontal: SPACING.lg,
    marginVertical: ROW_MARGIN,
    padding: 0,
    paddingRight: SPACING.md,
  },
  movingCard: {
    borderColor: colors.accentText,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accentText,
  },
  handle: {
    width: HANDLE_WIDTH,
    touchAction: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
  },
  number: { flex: 1 },
  player: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: SPACING.sm,
  },
  texts: { flex: 1 },
}));
