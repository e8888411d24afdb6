import { selectClip } from '../records/recordSelectors';
import { clipRelinked } from '../records/recordsSlice';
import { refreshMusicPermission } from './libraryCommands';
import { findRelinkTarget, hasSameTitleAndDuration } from './songMatching';
import { clipChecked, selectLibraryStatus, selectLibraryVersion } from './songsSlice';
import { interpretSongRow } from './songTags';

/** Returns `{libraryItemId, url}` when `libraryItemId` names a playable copy of the clip's song. */
async function resolveSource(musicLibrary, libraryItemId, clip) {
  const row = await musicLibrary.resolveItem(libraryItemId);
  const song = interpretSongRow(row);
  return song?.playable && hasSameTitleAndDuration(song, clip)
    ? { libraryItemId, url: row.url }
    : null;
}

async function findSource({ musicLibrary, songCatalog }, clip) {
  const source = await resolveSource(musicLibrary, clip.libraryItemId, clip);
  if (source) {
    return source;
  }
  const { songs } = await songCatalog.loadLibrary();
  const target = findRelinkTarget(songs, clip);
  return target && resolveSource(musicLibrary, target.libraryItemId, clip);
}

function storeResolution(clip, { status, source }) {
  return (dispatch, getState) => {
    // The clip may be an unsaved draft, or may have been deleted or given another song meanwhile.
    if (selectClip(getState(), clip.id)?.libraryItemId !== clip.libraryItemId) {
      return;
    }
    if (source && source.libraryItemId !== clip.libraryItemId) {
      dispatch(clipRelinked({ clipId: clip.id, libraryItemId: source.libraryItemId }));
    }
    // Each dispatch runs every mounted selector, and most checks change nothing.
    if (selectLibraryStatus(getState(), clip.id) !== status) {
      dispatch(clipChecked({ clipId: clip.id, status }));
    }
  };
}

/**
 * Resolves with the URL of the clip's song, or null; it never rejects. A saved clip is relinked
 * when its song has a new ID, and its status is updated. Several calls can share one read of
 * the permission through `permissionPromise`.
 */
export function resolveClipUrl(clip, permissionPromise) {
  return async (dispatch, getState, services) => {
    try {
      if ((await (permissionPromise ?? dispatch(refreshMusicPermission()))) !== 'granted') {
        dispatch(storeResolution(clip, { status: 'noPermission' }));
        return null;
      }
      const libraryVersion = selectLibraryVersion(getState());
      const source = await findSource(services, clip);
      // A library change starts a newer check, whose result must not be overwritten.
      if (selectLibraryVersion(getState()) === libraryVersion) {
        dispatch(storeResolution(clip, { status: source ? 'available' : 'missing', source }));
      }
      return source?.url ?? null;
    } catch {
      // A failed query does not show that the song is gone, so the status is unchanged.
      return null;
    }
  };
}
