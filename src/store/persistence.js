import { FLUSH, persistReducer, persistStore } from 'redux-persist';

import { readStoredSlice } from './readStoredSlice';
import { buildStorageKey, findCurrentGeneration } from './storageKeys';
import { writeSettled } from './storageStatusSlice';
import { localDataErased } from './storeActions';
import { FORMAT_VERSION, STORED_SLICES } from './storedSlices';
import { createWriteQueue } from './writeQueue';

const SLICE_NAMES = Object.keys(STORED_SLICES);

/**
 * Connects the stored slices to `storage`. redux-persist overwrites whatever it fails to read, so
 * `readSlices()` does the reading, and redux-persist starts only in `startPersisting(store)`.
 */
export function createPersistence(storage) {
  const readResults = {};
  let store = null;
  let persistor = null;

  const getStorageKey = sliceName => buildStorageKey(sliceName, readResults[sliceName].generation);
  const writeQueue = createWriteQueue({
    names: SLICE_NAMES,
    writeValue: (sliceName, state) =>
      storage.setItem(getStorageKey(sliceName), JSON.stringify(state)),
    onSettled: result => store.dispatch(writeSettled(result)),
  });

  function createPersistedReducer(sliceName) {
    const config = {
      key: sliceName,
      keyPrefix: '',
      version: FORMAT_VERSION,
      timeout: 0,
      serialize: false,
      storage: { setItem: writeQueue.enqueueWrite },
      getStoredState: async () => readResults[sliceName].state,
    };
    const { reducer } = STORED_SLICES[sliceName];
    return persistReducer(config, (state, action) =>
      reducer(localDataErased.match(action) ? undefined : state, action),
    );
  }

  // redux-persist writes from a timer, and timers stop on a locked Android phone.
  const flushMiddleware =
    ({ getState }) =>
    next =>
    action => {
      const previousState = getState();
      const result = next(action);
      const hasChanged = SLICE_NAMES.some(name => getState()[name] !== previousState[name]);
      if (hasChanged && action.type !== FLUSH) {
        persistor?.flush();
      }
      return result;
    };

  /** Resolves to each slice's read status, by slice name. Writes nothing. */
  async function readSlices() {
    const storageKeys = await storage.getAllKeys();
    const statusEntries = SLICE_NAMES.map(async sliceName => {
      const generation = findCurrentGeneration(sliceName, storageKeys);
      const storageKey = buildStorageKey(sliceName, generation);
      const { status, state } = await readStoredSlice(storage, sliceName, storageKey);
      readResults[sliceName] = {
        state,
        generation: status === 'ready' ? generation : generation + 1,
      };
      return [sliceName, status];
    });
    return Object.fromEntries(await Promise.all(statusEntries));
  }

  /** Rehydrates `reduxStore` from the last read, and stores every later change. */
  function startPersisting(reduxStore) {
    store = reduxStore;
    return new Promise(resolve => {
      persistor = persistStore(store, null, resolve);
    });
  }

  return {
    reducers: Object.fromEntries(SLICE_NAMES.map(name => [name, createPersistedReducer(name)])),
    flushMiddleware,
    readSlices,
    startPersisting,
    flushWrites: writeQueue.drainQueue,
    hasRecoveryCopy: sliceName => readResults[sliceName].generation > 0,
  };
}
