import { resolveClipUrl } from './clipResolution';
import { invalidateLibrary, refreshMusicPermission } from './libraryCommands';
import { clipChanged, selectLibraryVersion } from './songsSlice';

const selectClipsById = state => state.records.clips;

/** Keeps the status of every saved clip current, so a missing song shows before the game starts. */
export function startSongMonitor(store, { musicLibrary, appLifecycle }) {
  let checkedClipsById = selectClipsById(store.getState());
  let checkedLibraryVersion = null;

  function checkClips() {
    const previousClipsById = checkedClipsById;
    const clipsById = selectClipsById(store.getState());
    const libraryVersion = selectLibraryVersion(store.getState());
    const hasLibraryChanged = libraryVersion !== checkedLibraryVersion;
    if (!hasLibraryChanged && clipsById === previousClipsById) {
      return;
    }
    // The dispatches below re-enter this function, so the checked values are recorded first.
    checkedClipsById = clipsById;
    checkedLibraryVersion = libraryVersion;

    const clips = Object.values(clipsById);
    const changedClips = clips.filter(clip => clip !== previousClipsById[clip.id]);
    changedClips.forEach(clip => store.dispatch(clipChanged({ clipId: clip.id })));
    const uncheckedClips = hasLibraryChanged ? clips : changedClips;
    if (uncheckedClips.length > 0) {
      const permissionPromise = store.dispatch(refreshMusicPermission());
      uncheckedClips.forEach(clip => store.dispatch(resolveClipUrl(clip, permissionPromise)));
    }
  }

  const unsubscribeFunctions = [
    store.subscribe(checkClips),
    musicLibrary.addListener(() => store.dispatch(invalidateLibrary())),
    appLifecycle.addListener(({ isForeground }) => {
      if (isForeground) {
        store.dispatch(refreshMusicPermission());
      }
    }),
  ];
  checkClips();

  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
