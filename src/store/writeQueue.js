/**
 * Writes the latest value of each name, one at a time, in the order of `names`. A failed write stays
 * queued and blocks those after it until the next `drainQueue()`.
 */
export function createWriteQueue({ names, writeValue, onSettled }) {
  const pendingWrites = new Map();
  let drainPromise = Promise.resolve(true);

  async function writePendingValues() {
    while (pendingWrites.size > 0) {
      const name = names.find(candidate => pendingWrites.has(candidate));
      const write = pendingWrites.get(name);
      await writeValue(name, write.value);
      if (pendingWrites.get(name) === write) {
        pendingWrites.delete(name);
      }
    }
  }

  async function attemptWrites() {
    if (pendingWrites.size === 0) {
      return true;
    }
    const isWritten = await writePendingValues().then(
      () => true,
      () => false,
    );
    onSettled({ hasWriteFailed: !isWritten });
    return isWritten;
  }

  /** Resolves to whether every queued value is stored. */
  function drainQueue() {
    drainPromise = drainPromise.then(attemptWrites);
    return drainPromise;
  }

  function enqueueWrite(name, value) {
    pendingWrites.set(name, { value });
    return drainQueue();
  }

  return { enqueueWrite, drainQueue };
}
