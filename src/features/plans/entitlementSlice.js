import { createSlice } from '@reduxjs/toolkit';

import { Validators } from '../../utils/validators';
import { TIERS } from './tiers';

const { boolean, date, nullable, oneOf, shape } = Validators;

export const validateEntitlement = shape({
  tier: oneOf(TIERS),
  trialGameUsed: boolean,
  expiresAt: nullable(date),
  checkedAt: nullable(date),
});

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { tier: 'free', trialGameUsed: false, expiresAt: null, checkedAt: null },
  reducers: {
    trialGameStarted(state) {
      state.trialGameUsed = true;
    },
  },
});

export const entitlementReducer = entitlementSlice.reducer;
export const { trialGameStarted } = entitlementSlice.actions;
