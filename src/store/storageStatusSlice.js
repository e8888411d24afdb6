import { createSlice } from '@reduxjs/toolkit';

const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {
    /** `loading`, `ready`, `unreadable` or `newerVersion`. */
    loadStatus: 'loading',
    areRecordsUnreadable: false,
    hasWriteFailed: false,
  },
  reducers: {
    loadStatusChanged(state, { payload: { loadStatus, areRecordsUnreadable = false } }) {
      state.loadStatus = loadStatus;
      state.areRecordsUnreadable = areRecordsUnreadable;
    },
    writeSettled(state, { payload: { hasWriteFailed } }) {
      state.hasWriteFailed = hasWriteFailed;
    },
  },
});

export const storageStatusReducer = storageStatusSlice.reducer;
export const { loadStatusChanged, writeSettled } = storageStatusSlice.actions;

export const selectStorageStatus = state => state.storageStatus;
export const selectIsStoreReady = state => state.storageStatus.loadStatus === 'ready';
export const selectHasLoadFailed = state =>
  ['unreadable', 'newerVersion'].includes(state.storageStatus.loadStatus);
