import { createSlice } from '@reduxjs/toolkit';

const songsSlice = createSlice({
  name: 'songs',
  initialState: {
    // 'notAsked', 'granted', 'denied' or 'restricted'; null until it has been read.
    permission: null,
    // Increases whenever songs that were read earlier are out of date.
    libraryVersion: 0,
    statusByClipId: {},
    playbackFailureByClipId: {},
  },
  reducers: {
    permissionRead(state, { payload: permission }) {
      state.permission = permission;
    },
    libraryChanged(state) {
      state.libraryVersion += 1;
      state.playbackFailureByClipId = {};
    },
    clipChanged(state, { payload: { clipId } }) {
      delete state.statusByClipId[clipId];
      delete state.playbackFailureByClipId[clipId];
    },
    clipChecked(state, { payload: { clipId, status } }) {
      state.statusByClipId[clipId] = status;
    },
    clipPlaybackFailed(state, { payload: { clipId } }) {
      state.playbackFailureByClipId[clipId] = true;
    },
  },
});

export const songsReducer = songsSlice.reducer;
export const { permissionRead, libraryChanged, clipChanged, clipChecked, clipPlaybackFailed } =
  songsSlice.actions;

export const selectMusicPermission = state => state.songs.permission;
export const selectLibraryVersion = state => state.songs.libraryVersion;

/** The result of the clip's last library check. A clip is available until it is checked. */
export const selectLibraryStatus = (state, clipId) =>
  state.songs.statusByClipId[clipId] ?? 'available';

/** Returns 'available', 'missing' or 'noPermission'. An unreadable file counts as missing. */
export function selectClipStatus(state, clipId) {
  const status = selectLibraryStatus(state, clipId);
  return status === 'available' && state.songs.playbackFailureByClipId[clipId] ? 'missing' : status;
}
