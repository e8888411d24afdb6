import { toastShown } from '../../store/toastSlice';
import { gameClosed } from '../game/activeGamesSlice';
import { eraseLocalData } from '../storage/eraseCommands';
import { accountDeleted, deletionPendingChanged, selectAccount, signedOut } from './accountSlice';
import { endRevokedSession, sendWithSessionToken } from './sessionCommands';

/** startAccountSync reacts by closing the WebSocket and discarding the token. */
export const signOut = () => dispatch => {
  dispatch(gameClosed());
  dispatch(signedOut());
};

/** Erases the local data. On failure it shows a toast and resolves to `{error}`. */
export const attemptErase = () => async dispatch => {
  try {
    await dispatch(eraseLocalData());
    return {};
  } catch (error) {
    const message = 'Some data is still on this phone. Try again.';
    dispatch(toastShown({ title: 'Erasing didn’t finish', message }));
    return { error };
  }
};

/** Deletes the account, then the local data. Resolves to `{error}`, undefined on success. */
export const deleteAccount =
  () =>
  async (dispatch, getState, { api, persistence }) => {
    const wasDeletionPending = selectAccount(getState()).isDeletionPending;
    // Stored first, in case the app is killed before the response arrives.
    dispatch(deletionPendingChanged({ isDeletionPending: true }));
    await persistence.flushWrites();

    const { error } = await dispatch(sendWithSessionToken(api.deleteAccount));
    if (!error) {
      const eraseResult = await dispatch(attemptErase());
      dispatch(eraseResult.error ? accountDeleted() : toastShown({ title: 'Account deleted' }));
      return {};
    }

    const isDeletionPending = wasDeletionPending || error.errorCode === 'unreachable';
    dispatch(deletionPendingChanged({ isDeletionPending }));
    if (error.errorCode === 'unauthorized') {
      dispatch(endRevokedSession());
      if (!isDeletionPending) {
        const message = 'Sign in again, then delete it.';
        dispatch(toastShown({ title: 'Your account wasn’t deleted', message }));
      }
    }
    return { error };
  };
