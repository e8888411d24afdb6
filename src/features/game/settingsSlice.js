import { createSlice } from '@reduxjs/toolkit';

import { Validators } from '../../utils/validators';

export const validateSettings = Validators.shape({ autoAdvance: Validators.boolean });

const settingsSlice = createSlice({
  name: 'settings',
  initialState: { autoAdvance: false },
  reducers: {
    autoAdvanceChanged(state, { payload: autoAdvance }) {
      state.autoAdvance = autoAdvance;
    },
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { autoAdvanceChanged } = settingsSlice.actions;
export const selectAutoAdvance = state => state.settings.autoAdvance;
