// A slot is `{playerId, isIncluded}`. An excluded player keeps a slot, so no row moves on a toggle.

/** The players of `playerIds` in order, then the rest of the roster as excluded. */
export function buildSlots(playerIds, rosterPlayerIds) {
  const excludedIds = rosterPlayerIds.filter(playerId => !playerIds.includes(playerId));
  return [
    ...playerIds.map(playerId => ({ playerId, isIncluded: true })),
    ...excludedIds.map(playerId => ({ playerId, isIncluded: false })),
  ];
}

export function getIncludedPlayerIds(slots) {
  return slots.filter(slot => slot.isIncluded).map(slot => slot.playerId);
}

export function setSlotIncluded(slots, playerId, isIncluded) {
  return slots.map(slot => (slot.playerId === playerId ? { playerId, isIncluded } : slot));
}

export function moveSlot(slots, fromIndex, toIndex) {
  const movedSlots = slots.filter((slot, index) => index !== fromIndex);
  movedSlots.splice(toIndex, 0, slots[fromIndex]);
  return movedSlots;
}
