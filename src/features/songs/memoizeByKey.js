/** Caches `calculateValue(key)`. Artist and album names repeat across a library's songs. */
export function memoizeByKey(calculateValue) {
  const valuesByKey = new Map();
  return key => {
    if (!valuesByKey.has(key)) {
      valuesByKey.set(key, calculateValue(key));
    }
    return valuesByKey.get(key);
  };
}
