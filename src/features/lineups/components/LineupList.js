import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { ErrorText } from '../../../components/ErrorText';
import { SectionHeader } from '../../../components/Section';
import { useServices } from '../../../store/ServicesContext';
import { SPACING } from '../../../theme/theme';
import { selectTeamPlayers } from '../../records/recordSelectors';
import { SPORTS } from '../../sports/sports';
import { getIncludedPlayerIds, moveSlot } from '../lineupSlots';
import { HANDLE_COLUMN_WIDTH, LineupRow, useLineupRowHeight } from './LineupRow';
import { MoveBar } from './MoveBar';

// The list's pan covers only the handles, where it activates before the scroll view can.
const DRAG_PROPS = {
  dragHitSlop: { left: 0, width: HANDLE_COLUMN_WIDTH },
  activationDistance: 5,
  // The list ignores touches until this spring settles.
  animationConfig: { mass: 0.3, stiffness: 500, damping: 25, energyThreshold: 1e-4 },
};

function getSlotNumber(slots, { playerId, isIncluded }) {
  return isIncluded ? getIncludedPlayerIds(slots).indexOf(playerId) + 1 : null;
}

/** Returns list props that reveal `initialIndex` once, and `movingIndex` whenever it changes. */
function useScrollToSlot(initialIndex, movingIndex) {
  const listRef = useRef(null);
  const rowHeight = useLineupRowHeight();
  const isInitialScrollPendingRef = useRef(initialIndex > 0);

  useEffect(() => {
    if (movingIndex >= 0) {
      listRef.current.scrollToIndex({ index: movingIndex, viewPosition: 0.5 });
    }
  }, [movingIndex]);

  return {
    ref: listRef,
    getItemLayout: (data, index) => ({ index, length: rowHeight, offset: index * rowHeight }),
    onContentSizeChange() {
      if (isInitialScrollPendingRef.current) {
        isInitialScrollPendingRef.current = false;
        listRef.current.scrollToIndex({
          index: initialIndex,
          viewOffset: 2 * rowHeight,
          animated: false,
        });
      }
    },
  };
}

/**
 * The `slots` of `team`, each with a switch. A row moves by a drag, or by a press on its handle and
 * then the MoveBar. `getRowProps(player)` returns further props of a LineupRow. The list opens
 * scrolled to the slot at `initialIndex`.
 */
export function LineupList({
  team,
  slots,
  hint,
  errorMessage,
  isReadOnly = false,
  initialIndex = 0,
  getRowProps,
  footer,
  onReorder,
  onIncludedChange,
}) {
  const { haptics } = useServices();
  const players = useSelector(state => selectTeamPlayers(state, team.id));
  const [movingPlayerId, setMovingPlayerId] = useState(null);
  const movingIndex = slots.findIndex(slot => slot.playerId === movingPlayerId);
  const includedCount = getIncludedPlayerIds(slots).length;
  const findPlayer = playerId => players.find(player => player.id === playerId);
  const scrollProps = useScrollToSlot(initialIndex, movingIndex);

  function showMoveBar(playerId) {
    Keyboard.dismiss();
    setMovingPlayerId(playerId);
  }

  function handleDragEnd({ data, from, to }) {
    // A slow tap on a handle arrives as a drag that has not moved.
    setMovingPlayerId(from === to ? slots[from]?.playerId : null);
    if (from !== to) {
      onReorder(data);
    }
  }

  function handleMove(toIndex) {
    const movedSlots = moveSlot(slots, movingIndex, toIndex);
    onReorder(movedSlots);
    haptics.triggerSelection();
    const passedPlayer = findPlayer(slots[toIndex].playerId);
    AccessibilityInfo.announceForAccessibility(
      `Moved ${toIndex < movingIndex ? 'above' : 'below'} ${passedPlayer.firstName}`,
    );
  }

  function renderSlot({ item: slot, drag, isActive }) {
    const player = findPlayer(slot.playerId);
    return (
      <LineupRow
        player={player}
        slotNumber={getSlotNumber(slots, slot)}
        isMoving={isActive || player.id === movingPlayerId}
        isReadOnly={isReadOnly}
        onHandlePress={() => showMoveBar(player.id)}
        onDragStart={isActive ? undefined : drag}
        onIncludedChange={isIncluded => onIncludedChange(player.id, isIncluded)}
        {...getRowProps?.(player)}
      />
    );
  }

  return (
    <>
      <View style={styles.header}>
        <SectionHeader
          title={`${includedCount} of ${players.length} ${SPORTS[team.sport].lineupVerb}`}
        />
        {errorMessage && <ErrorText message={errorMessage} />}
        {!errorMessage && !isReadOnly && (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )}
      </View>
      <DraggableFlatList
        data={slots}
        keyExtractor={slot => slot.playerId}
        renderItem={renderSlot}
        initialNumToRender={players.length}
        ListFooterComponent={footer}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
        onDragBegin={() => haptics.triggerImpact()}
        onPlaceholderIndexChange={() => haptics.triggerSelection()}
        onDragEnd={handleDragEnd}
        {...DRAG_PROPS}
        {...scrollProps}
      />
      {movingIndex >= 0 && (
        <MoveBar
          player={findPlayer(movingPlayerId)}
          index={movingIndex}
          slotCount={slots.length}
          onMove={handleMove}
          onClose={() => setMovingPlayerId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { flexGrow: 1, flexShrink: 1 },
});
