import { createSlice } from '@reduxjs/toolkit';

/**
 * - `mode`: 'idle', 'announcing', 'playingClip', 'paused' or 'teamMusic'
 * - `source`: 'intro', 'preGame', 'between' or 'preview'
 * - `phase`: 'announcement', 'gap' or 'clip'
 *
 * `source` and `phase` stay set while paused. The position changes 20 times a second, so it is
 * not stored; see `usePlaybackPosition`.
 */
export const IDLE_PLAYBACK = {
  mode: 'idle',
  source: null,
  phase: null,
  playerId: null,
  clipId: null,
  previewId: null,
};

const playbackSlice = createSlice({
  name: 'playback',
  initialState: IDLE_PLAYBACK,
  reducers: {
    playbackChanged: (_state, action) => action.payload,
  },
});

export const { playbackChanged } = playbackSlice.actions;
export const playbackReducer = playbackSlice.reducer;

export const selectPlayback = state => state.playback;

export const isTeamMusicSource = source => source === 'preGame' || source === 'between';

export function selectIsIntroPlaying(state) {
  const { source, mode } = selectPlayback(state);
  return source === 'intro' && mode !== 'paused';
}

/** True while team music is playing or paused. */
export const selectHasTeamMusic = state => isTeamMusicSource(selectPlayback(state).source);
