import { localDataErased } from '../../store/storeActions';

// Present while an erase runs, so that one that a kill interrupts resumes at launch.
const ERASE_PENDING_KEY = 'erasePending';

async function deletePhotosAndToken({ photos, keychain }) {
  await photos.deleteAllPhotos();
  await keychain.deleteSessionToken();
}

async function removeStoredSlices(storage) {
  const sliceKeys = (await storage.getAllKeys()).filter(key => key !== ERASE_PENDING_KEY);
  await Promise.all(sliceKeys.map(key => storage.removeItem(key)));
}

/**
 * Erases the records, recovery copies, photos and session token. If a step fails, it rejects and
 * does not resume at launch, because the operator may then choose to keep the teams.
 */
export const eraseLocalData = () => async (dispatch, getState, services) => {
  const { storage, persistence } = services;
  await storage.setItem(ERASE_PENDING_KEY, 'true');
  try {
    await deletePhotosAndToken(services);
    dispatch(localDataErased());
    // A write of the old records must not complete after their key is removed.
    await persistence.flushWrites();
    await removeStoredSlices(storage);
  } finally {
    await storage.removeItem(ERASE_PENDING_KEY);
  }
};

/** Finishes an interrupted erase. Must run before the slices are read. */
export const resumePendingErase = () => async (dispatch, getState, services) => {
  const { storage } = services;
  if ((await storage.getItem(ERASE_PENDING_KEY)) !== null) {
    await deletePhotosAndToken(services);
    await removeStoredSlices(storage);
    await storage.removeItem(ERASE_PENDING_KEY);
  }
};
