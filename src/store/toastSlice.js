import { createSlice } from '@reduxjs/toolkit';

const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    toastShown: (state, { payload: { title, message } }) => ({ title, message }),
    toastHidden: () => null,
  },
});

export const toastReducer = toastSlice.reducer;
export const { toastShown, toastHidden } = toastSlice.actions;
export const selectToast = state => state.toast;
