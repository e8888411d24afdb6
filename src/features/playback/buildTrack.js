import { resolveClipUrl } from '../songs/clipResolution';
import { clipPlaybackFailed } from '../songs/songsSlice';

/** Connects `clip` to the music library for the controller, which has no access to the store. */
export function buildTrack(dispatch, clip, fromSec = clip.startSec) {
  return {
    clip,
    fromSec,
    resolveUrl: () => dispatch(resolveClipUrl(clip)),
    onUnreadable() {
      // A draft in the picker or the trimmer has no id, and so no status to update.
      if (clip.id) {
        dispatch(clipPlaybackFailed({ clipId: clip.id }));
      }
    },
  };
}
