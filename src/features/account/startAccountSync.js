import { refreshEntitlement, syncEntitlement } from '../plans/entitlementCommands';
import { selectEntitlement } from '../plans/entitlementSlice';
import { startEntitlementUpdates } from '../plans/startEntitlementUpdates';
import { selectAccount, selectIsSignedIn } from './accountSlice';
import { discardSessionToken } from './sessionCommands';

const selectCanSendChanges = state =>
  selectIsSignedIn(state) && selectEntitlement(state).isSyncPending;

// During this phone's own deletion request, the accountDeleted message would precede the response.
const selectCanReceiveUpdates = state =>
  selectIsSignedIn(state) && !selectAccount(state).isDeletionPending;

function subscribeToSelector(store, selector, onChange) {
  let value = selector(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selector(store.getState());
    if (value !== previousValue) {
      onChange(value);
    }
  });
}

/** Keeps the entitlement, the WebSocket and the keychain consistent with the account. */
export function startAccountSync(store, services) {
  const { dispatch, getState } = store;
  let isForeground = true;
  let isConnected = true;
  let stopUpdates = null;

  function restartUpdates() {
    stopUpdates?.();
    const shouldConnect = isForeground && selectCanReceiveUpdates(getState());
    stopUpdates = shouldConnect ? startEntitlementUpdates(store, services) : null;
  }

  function discardUnusedToken() {
    if (!selectIsSignedIn(getState())) {
      dispatch(discardSessionToken());
    }
  }

  function sendPendingChanges(canSendChanges) {
    if (canSendChanges) {
      dispatch(syncEntitlement());
    }
  }

  function handleLifecycleChange(event) {
    isForeground = event.isForeground;
    restartUpdates();
    if (isForeground) {
      dispatch(refreshEntitlement());
    }
  }

  function handleNetworkChange(event) {
    const hasReconnected = event.isConnected && !isConnected;
    isConnected = event.isConnected;
    if (hasReconnected) {
      restartUpdates();
      dispatch(refreshEntitlement());
    }
  }

  const unsubscribeFunctions = [
    subscribeToSelector(store, selectCanReceiveUpdates, restartUpdates),
    subscribeToSelector(store, selectCanSendChanges, sendPendingChanges),
    subscribeToSelector(store, selectIsSignedIn, discardUnusedToken),
    services.appLifecycle.addListener(handleLifecycleChange),
    services.network.addListener(handleNetworkChange),
  ];
  // On iOS, a token in the keychain survives an uninstall.
  discardUnusedToken();
  restartUpdates();
  dispatch(refreshEntitlement());

  return function stopAccountSync() {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    stopUpdates?.();
  };
}
