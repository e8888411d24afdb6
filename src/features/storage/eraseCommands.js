import { localDataErased } from '../../store/storeActions';

// Present from the start of an erase to its end, so that an interrupted erase resumes at launch.
const ERASE_PENDING_KEY = 'erasePending';

async function deleteStoredData({ storage, photos, keychain }, retainedKeys) {
  const storageKeys = await storage.getAllKeys();
  const erasedKeys = storageKeys.filter(
    key => key !== ERASE_PENDING_KEY && !retainedKeys.includes(key),
  );
  await Promise.all(erasedKeys.map(key => storage.removeItem(key)));
  await photos.deleteAllPhotos();
  await keychain.deleteSessionToken();
}

/** Erases the records, recovery copies, photos and session token. Rejects if any step fails. */
export const eraseLocalData = () => async (dispatch, getState, services) => {
  const { storage, persistence } = services;
  await storage.setItem(ERASE_PENDING_KEY, 'true');
  await deleteStoredData(services, persistence.getCurrentStorageKeys());
  dispatch(localDataErased());
  await persistence.flushWrites();
  await storage.removeItem(ERASE_PENDING_KEY);
};

/** Finishes an interrupted erase. Must run before the slices are read. */
export const resumePendingErase = () => async (dispatch, getState, services) => {
  if ((await services.storage.getItem(ERASE_PENDING_KEY)) !== null) {
    await deleteStoredData(services, []);
    await services.storage.removeItem(ERASE_PENDING_KEY);
  }
};
