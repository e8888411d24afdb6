import { useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { SectionHeader } from '../../../components/Section';
import { useServices } from '../../../store/ServicesContext';
import { SPACING } from '../../../theme/theme';
import { selectTeamPlayers } from '../../records/recordSelectors';
import { SPORTS } from '../../sports/sports';
import { getIncludedPlayerIds, moveSlot } from '../lineupSlots';
import { LineupRow } from './LineupRow';
import { MoveBar } from './MoveBar';

// Above Android's touch slop; with less, the list's pan gesture blocks scrolling.
const DRAG_ACTIVATION_DISTANCE = 12;

function getSlotNumber(slots, { playerId, isIncluded }) {
  return isIncluded ? getIncludedPlayerIds(slots).indexOf(playerId) + 1 : null;
}

/**
 * The `slots` of `team`, each with a switch. A row moves by a drag, or by a press on its handle and
 * then the MoveBar. `getRowProps(player)` returns further props of a LineupRow.
 */
export function LineupList({
  team,
  slots,
  hint,
  errorMessage,
  isReadOnly = false,
  getRowProps,
  footer,
  onReorder,
  onIncludedChange,
}) {
  const { haptics } = useServices();
  const listRef = useRef(null);
  const players = useSelector(state => selectTeamPlayers(state, team.id));
  const [movingPlayerId, setMovingPlayerId] = useState(null);
  const movingIndex = slots.findIndex(slot => slot.playerId === movingPlayerId);
  const includedCount = getIncludedPlayerIds(slots).length;
  const findPlayer = playerId => players.find(player => player.id === playerId);

  function toggleMoveBar(playerId) {
    Keyboard.dismiss();
    setMovingPlayerId(playerId === movingPlayerId ? null : playerId);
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
    listRef.current.scrollToIndex({ index: toIndex, viewPosition: 0.5 });
    const passedPlayer = findPlayer(slots[toIndex].playerId);
    AccessibilityInfo.announceForAccessibility(
      `Moved ${toIndex < movingIndex ? 'above' : 'below'} ${passedPlayer.firstName}`,
    );
  }

  function scrollToUnmeasuredRow({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength });
  }

  function renderSlot({ item: slot, drag, isActive }) {
    const player = findPlayer(slot.playerId);
    return (
      <LineupRow
        player={player}
        slotNumber={getSlotNumber(slots, slot)}
        isMoving={isActive || player.id === movingPlayerId}
        isReadOnly={isReadOnly}
        onHandlePress={() => toggleMoveBar(player.id)}
        onDragStart={drag}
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
        {!isReadOnly && (
          <AppText
            role={errorMessage ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            color={errorMessage ? 'danger' : 'textMuted'}
          >
            {errorMessage ?? hint}
          </AppText>
        )}
      </View>
      <DraggableFlatList
        ref={listRef}
        data={slots}
        keyExtractor={slot => slot.playerId}
        renderItem={renderSlot}
        initialNumToRender={players.length}
        ListFooterComponent={footer}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
        onDragBegin={() => haptics.triggerImpact()}
        onPlaceholderIndexChange={() => haptics.triggerSelection()}
        onDragEnd={handleDragEnd}
        onScrollToIndexFailed={scrollToUnmeasuredRow}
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
