import { createSlice } from '@reduxjs/toolkit';

import { Validators } from '../../utils/validators';

const { nullable, oneOf, shape, string } = Validators;

export const validateAccount = shape({
  status: oneOf(['signedOut', 'local', 'signedIn']),
  user: nullable(shape({ id: string })),
});

const accountSlice = createSlice({
  name: 'account',
  initialState: { status: 'signedOut', user: null },
  reducers: {},
});

export const accountReducer = accountSlice.reducer;
export const selectIsSignedOut = state => state.account.status === 'signedOut';
