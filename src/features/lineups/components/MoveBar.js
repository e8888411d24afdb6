import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { SlideIn } from '../../../components/SlideIn';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';

/** Reorders without a drag. It is outside the list, so its buttons do not move between presses. */
export function MoveBar({ player, index, slotCount, onMove, onClose }) {
  const styles = useStyles();
  return (
    <SlideIn style={styles.bar}>
      <IconButton label="Done moving" icon="check" onPress={onClose} />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
        Move {player.firstName}
      </AppText>
      <IconButton
        label="Move up"
        icon="arrow-up"
        isAccent
        disabled={index === 0}
        style={styles.moveButton}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        label="Move down"
        icon="arrow-down"
        isAccent
        disabled={index === slotCount - 1}
        style={styles.moveButton}
        onPress={() => onMove(index + 1)}
      />
    </SlideIn>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSubtle,
  },
  title: { flex: 1 },
  moveButton: { width: 56, borderRadius: RADIUS.pill },
}));
