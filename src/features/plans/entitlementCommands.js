import { shallowEqual } from 'react-redux';

import {
  deletionPendingChanged,
  hasAccountChanged,
  selectIsSignedIn,
} from '../account/accountSlice';
import { endRevokedSession, sendWithSessionToken } from '../account/sessionCommands';
import { checkBillingSubscription } from './billingCommands';
import { refreshStarted, selectEntitlement, serverEntitlementReceived } from './entitlementSlice';
import { selectNeedsBillingCheck } from './tierRules';

function selectSyncRequest(state) {
  const { tier, expiresAt, trialGameUsed } = selectEntitlement(state);
  return { tier, expiresAt, trialGameUsed };
}

/** Sends any pending change and caches the server's entitlement. A failure keeps the cache. */
export const syncEntitlement =
  () =>
  async (dispatch, getState, { api }) => {
    const requestState = getState();
    if (!selectIsSignedIn(requestState)) {
      return;
    }
    const syncRequest = selectSyncRequest(requestState);
    const { data, error } = await dispatch(
      sendWithSessionToken(sessionToken =>
        selectEntitlement(requestState).isSyncPending
          ? api.syncEntitlement(sessionToken, syncRequest)
          : api.getEntitlement(sessionToken),
      ),
    );

    if (hasAccountChanged(requestState, getState())) {
      return;
    }
    if (error?.errorCode === 'unauthorized') {
      dispatch(endRevokedSession());
    }
    if (error) {
      return;
    }
    // The response must not undo a purchase or a pushed update that arrived before it.
    if (!shallowEqual(selectSyncRequest(getState()), syncRequest)) {
      await dispatch(syncEntitlement());
      return;
    }
    dispatch(serverEntitlementReceived(data));
    // The account still exists, so an unanswered deletion request had no effect.
    dispatch(deletionPendingChanged({ isDeletionPending: false }));
  };

/** Confirms the cached entitlement with whichever source is reachable. Never rejects. */
export const refreshEntitlement = () => async (dispatch, getState) => {
  dispatch(refreshStarted());
  // Billing goes first, because the server learns of a renewal only from the app.
  if (selectNeedsBillingCheck(getState())) {
    await dispatch(checkBillingSubscription());
  }
  await dispatch(syncEntitlement());
};

/** Caches an entitlement from the WebSocket, unless the phone may know more than the server. */
export const applyPushedEntitlement = entitlement => (dispatch, getState) => {
  const state = getState();
  const needsRefresh = selectEntitlement(state).isSyncPending || selectNeedsBillingCheck(state);
  dispatch(needsRefresh ? refreshEntitlement() : serverEntitlementReceived(entitlement));
};
