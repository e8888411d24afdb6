import { createMigrate } from 'redux-persist';

import { FORMAT_VERSION, STORED_SLICES } from './storedSlices';

/**
 * Reads, migrates and validates one slice. Resolves to `{status, state}`, where `status` is
 * `ready`, `unreadable` or `newerVersion`, and `state` is undefined when nothing is stored.
 */
export async function readStoredSlice(storage, sliceName, storageKey) {
  try {
    const storedText = await storage.getItem(storageKey);
    if (storedText === null) {
      return { status: 'ready' };
    }
    const storedState = JSON.parse(storedText);
    if (storedState._persist.version > FORMAT_VERSION) {
      return { status: 'newerVersion' };
    }
    const { migrations, validateState } = STORED_SLICES[sliceName];
    const state = await createMigrate(migrations)(storedState, FORMAT_VERSION);
    validateState(state, sliceName);
    return { status: 'ready', state };
  } catch (error) {
    console.warn(`Reading storage key ${storageKey} failed: ${error.message}`);
    return { status: 'unreadable' };
  }
}
