import { tierCleared } from '../plans/entitlementSlice';
import { selectAccount, signedIn } from './accountSlice';

// Each command resolves to `{error}`, which is undefined on success.

const completeSignIn =
  ({ data, error }) =>
  async (dispatch, getState, { keychain }) => {
    if (error) {
      return { error };
    }
    try {
      await keychain.setSessionToken(data.sessionToken);
    } catch {
      return { error: { errorCode: 'keychainUnavailable' } };
    }
    const previousUser = selectAccount(getState()).user;
    if (previousUser && previousUser.id !== data.user.id) {
      dispatch(tierCleared());
    }
    dispatch(signedIn({ user: data.user }));
    return {};
  };

export const signInWithEmailCode =
  ({ email, code }) =>
  async (dispatch, getState, { api }) =>
    dispatch(completeSignIn(await api.verifyEmailCode({ email, code })));

/** Cancelling Apple's or Google's sheet is not an error. */
export const signInWithPlatform =
  () =>
  (dispatch, getState, { api, platformSignIn }) =>
    platformSignIn.requestCredential().then(
      async credential => {
        if (!credential) {
          return {};
        }
        const { provider } = platformSignIn;
        return dispatch(completeSignIn(await api.signInWithPlatform({ provider, ...credential })));
      },
      () => ({ error: { errorCode: 'providerUnavailable' } }),
    );
