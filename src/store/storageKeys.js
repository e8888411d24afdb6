// A slice's key is `<sliceName>.<generation>`, and its highest generation is current. Starting
// empty moves to the next generation, which keeps an unreadable value without having to read it.

export function buildStorageKey(sliceName, generation) {
  return `${sliceName}.${generation}`;
}

export function findCurrentGeneration(sliceName, storageKeys) {
  const generations = storageKeys
    .map(storageKey => storageKey.split('.'))
    .filter(([name]) => name === sliceName)
    .map(([, generation]) => Number(generation));
  return Math.max(0, ...generations);
}
