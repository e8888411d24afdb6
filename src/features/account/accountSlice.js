import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { Validators } from '../../utils/validators';
import { selectOpenedGame } from '../game/gameSelectors';

const { boolean, nullable, oneOf, shape, string } = Validators;

/** The statuses of a session that the server ended. */
const REVOKED_STATUSES = ['expired', 'deleted'];

export const validateAccount = shape({
  status: oneOf(['signedOut', 'local', 'signedIn', ...REVOKED_STATUSES]),
  user: nullable(shape({ id: string, provider: string, email: nullable(string) })),
  isDeletionPending: boolean,
});

const initialState = {
  status: 'signedOut',
  /** The owner of the cached tier. An expired session keeps it. */
  user: null,
  /** A deletion request was sent, and its outcome is unknown. */
  isDeletionPending: false,
};

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    localUseStarted(state) {
      state.status = 'local';
    },
    signedIn: (state, { payload: { user } }) => ({
      ...initialState,
      status: 'signedIn',
      user: { id: user.id, provider: user.provider, email: user.email },
    }),
    signedOut: () => initialState,
    sessionExpired(state) {
      state.status = 'expired';
    },
    deletionPendingChanged(state, { payload: { isDeletionPending } }) {
      state.isDeletionPending = isDeletionPending;
    },
    accountDeleted: () => ({ ...initialState, status: 'deleted' }),
  },
});

export const accountReducer = accountSlice.reducer;
export const {
  localUseStarted,
  signedIn,
  signedOut,
  sessionExpired,
  deletionPendingChanged,
  accountDeleted,
} = accountSlice.actions;

export const selectAccount = state => state.account;
export const selectIsSignedIn = state => state.account.status === 'signedIn';

/** A sign-in, sign-out or deletion request between two states makes a response obsolete. */
export const hasAccountChanged = (previousState, state) =>
  !shallowEqual(previousState.account, state.account);

/** The cached tier belongs to an account whose session has expired. */
export const selectNeedsSignIn = state => state.account.user !== null && !selectIsSignedIn(state);

/** Whether Welcome replaces the main stack. A revoked session waits for the opened game to end. */
export function selectIsSignedOut(state) {
  const { status } = state.account;
  return status === 'signedOut' || (REVOKED_STATUSES.includes(status) && !selectOpenedGame(state));
}
