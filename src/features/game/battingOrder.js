// A batting order is `{playerIds, benchedPlayerIds, currentIndex}`. Benched players stay in
// `playerIds`, so that they return to the same slot. `currentIndex` is an index into `playerIds`.

export function getBattingPlayerIds({ playerIds, benchedPlayerIds }) {
  return playerIds.filter(playerId => !benchedPlayerIds.includes(playerId));
}

/** The index of the nearest batting player in direction `step` (1 or -1), wrapping at the ends. */
export function findAdjacentIndex({ playerIds, benchedPlayerIds, currentIndex }, step) {
  const slotCount = playerIds.length;
  for (let distance = 1; distance < slotCount; distance += 1) {
    const index = (currentIndex + step * distance + slotCount) % slotCount;
    if (!benchedPlayerIds.includes(playerIds[index])) {
      return index;
    }
  }
  return currentIndex;
}

/** The current index, or the next batter's when `playerId` is the current batter. */
function findIndexWithout(order, playerId) {
  const isCurrentBatter = order.playerIds[order.currentIndex] === playerId;
  return isCurrentBatter ? findAdjacentIndex(order, 1) : order.currentIndex;
}

/** Has no effect on the last batting player. */
export function benchPlayer(order, playerId) {
  const battingPlayerIds = getBattingPlayerIds(order);
  if (battingPlayerIds.length === 1 || !battingPlayerIds.includes(playerId)) {
    return order;
  }
  return {
    ...order,
    benchedPlayerIds: [...order.benchedPlayerIds, playerId],
    currentIndex: findIndexWithout(order, playerId),
  };
}

/** Restores a benched player to their slot, or appends a late arrival. */
export function includePlayer(order, playerId) {
  const playerIds = order.playerIds.includes(playerId)
    ? order.playerIds
    : [...order.playerIds, playerId];
  const hasBatter = getBattingPlayerIds(order).length > 0;
  return {
    ...order,
    playerIds,
    benchedPlayerIds: order.benchedPlayerIds.filter(id => id !== playerId),
    currentIndex: hasBatter ? order.currentIndex : playerIds.indexOf(playerId),
  };
}

export function removePlayer(order, playerId) {
  const nextBatterId = order.playerIds[findIndexWithout(order, playerId)];
  const playerIds = order.playerIds.filter(id => id !== playerId);
  return {
    ...order,
    playerIds,
    benchedPlayerIds: order.benchedPlayerIds.filter(id => id !== playerId),
    currentIndex: Math.max(playerIds.indexOf(nextBatterId), 0),
  };
}

/** `playerIds` includes the benched players. The current batter stays the same. */
export function reorderPlayers(order, playerIds) {
  const currentIndex = playerIds.indexOf(order.playerIds[order.currentIndex]);
  return { ...order, playerIds, currentIndex };
}
