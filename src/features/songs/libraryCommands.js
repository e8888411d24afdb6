import { libraryChanged, permissionRead, selectMusicPermission } from './songsSlice';

/** Makes the picker and every clip read the music library again. */
export function invalidateLibrary() {
  return (dispatch, getState, { songCatalog }) => {
    songCatalog.invalidateCache();
    dispatch(libraryChanged());
  };
}

function storePermission(permission) {
  return (dispatch, getState) => {
    const previousPermission = selectMusicPermission(getState());
    if (permission === previousPermission) {
      return;
    }
    dispatch(permissionRead(permission));
    if (previousPermission !== null) {
      dispatch(invalidateLibrary());
    }
  };
}

export function refreshMusicPermission() {
  return async (dispatch, getState, { musicLibrary }) => {
    const permission = await musicLibrary.getPermission();
    dispatch(storePermission(permission));
    return permission;
  };
}

/** Shows the system's permission prompt. */
export function requestMusicPermission() {
  return async (dispatch, getState, { musicLibrary }) => {
    dispatch(storePermission(await musicLibrary.requestPermission()));
  };
}
