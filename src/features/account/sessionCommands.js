import { accountDeleted, selectAccount, sessionExpired } from './accountSlice';

/** Resolves to the result of `sendRequest(sessionToken)`, or to an `{error}` of the keychain. */
export const sendWithSessionToken =
  sendRequest =>
  (dispatch, getState, { keychain }) =>
    keychain.getSessionToken().then(
      // A restored backup can hold the account without its token.
      sessionToken =>
        sessionToken ? sendRequest(sessionToken) : { error: { errorCode: 'unauthorized' } },
      () => ({ error: { errorCode: 'keychainUnavailable' } }),
    );

/** Deletes the token, and revokes it without waiting for the server. Never rejects. */
export const discardSessionToken =
  () =>
  async (dispatch, getState, { api, keychain }) => {
    try {
      const sessionToken = await keychain.getSessionToken();
      if (sessionToken) {
        api.deleteSession(sessionToken);
        await keychain.deleteSessionToken();
      }
    } catch (error) {
      // startAccountSync tries again at the next launch.
      console.warn(`Deleting the session token failed: ${error.message}`);
    }
  };

/** The response to a 401. After a deletion request with no response, it means that it succeeded. */
export const endRevokedSession = () => (dispatch, getState) => {
  dispatch(selectAccount(getState()).isDeletionPending ? accountDeleted() : sessionExpired());
};
