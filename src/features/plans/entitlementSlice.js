import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { Validators } from '../../utils/validators';
import { accountDeleted, signedIn, signedOut } from '../account/accountSlice';
import { TIERS, getUnexpiredTier } from './tiers';

const { boolean, date, nullable, oneOf, shape } = Validators;

export const validateEntitlement = shape({
  tier: oneOf(TIERS),
  trialGameUsed: boolean,
  expiresAt: nullable(date),
  checkedAt: nullable(date),
  refreshedAt: nullable(date),
  isSyncPending: boolean,
});

const initialState = {
  tier: 'free',
  trialGameUsed: false,
  expiresAt: null,
  /** The last confirmation of the tier, by the phone's clock, which also measures its age. */
  checkedAt: null,
  /** The last refresh attempt. Changing it makes screens re-evaluate the time-dependent rules. */
  refreshedAt: null,
  /** The phone holds a purchase or a used trial that the server has not received. */
  isSyncPending: false,
};

const clearTier = state => ({ ...initialState, trialGameUsed: state.trialGameUsed });

const addTimestamp = payload => ({ payload: { ...payload, timestamp: new Date().toISOString() } });

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    trialGameStarted(state) {
      state.isSyncPending ||= !state.trialGameUsed;
      state.trialGameUsed = true;
    },
    refreshStarted: {
      prepare: addTimestamp,
      reducer(state, { payload: { timestamp } }) {
        state.refreshedAt = timestamp;
      },
    },
    billingSubscriptionReceived: {
      prepare: addTimestamp,
      reducer(state, { payload: { tier, expiresAt, timestamp } }) {
        Object.assign(state, { tier, expiresAt, checkedAt: timestamp, isSyncPending: true });
      },
    },
    serverEntitlementReceived: {
      prepare: addTimestamp,
      reducer(state, { payload: { tier, expiresAt, trialGameUsed, timestamp } }) {
        // The server reports an expired tier as free. The cached one is kept, to say which plan ended.
        if (tier !== 'free' || getUnexpiredTier(state) !== 'free') {
          Object.assign(state, { tier, expiresAt });
        }
        Object.assign(state, { checkedAt: timestamp, isSyncPending: false });
        state.trialGameUsed ||= trialGameUsed;
      },
    },
    tierCleared: clearTier,
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, state => {
        state.isSyncPending = true;
      })
      .addMatcher(isAnyOf(signedOut, accountDeleted), clearTier),
});

export const entitlementReducer = entitlementSlice.reducer;
export const {
  trialGameStarted,
  refreshStarted,
  billingSubscriptionReceived,
  serverEntitlementReceived,
  tierCleared,
} = entitlementSlice.actions;

export const selectEntitlement = state => state.entitlement;
