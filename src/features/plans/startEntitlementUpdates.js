import { accountDeleted } from '../account/accountSlice';
import { endRevokedSession, sendWithSessionToken } from '../account/sessionCommands';
import { applyPushedEntitlement } from './entitlementCommands';

const FIRST_RECONNECT_DELAY_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 5 * 60 * 1000;

// The jitter spreads the reconnections that follow a server restart.
function calculateReconnectDelayMs(failureCount) {
  const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}

/** Keeps the entitlement WebSocket open until the returned function is called. */
export function startEntitlementUpdates({ dispatch }, { api }) {
  let isStopped = false;
  let failureCount = 0;
  let reconnectTimeoutId;
  let closeSocket;

  function openSocket(sessionToken) {
    if (isStopped) {
      return;
    }
    closeSocket = api.openEntitlementSocket(sessionToken, {
      onEntitlement(entitlement) {
        failureCount = 0;
        dispatch(applyPushedEntitlement(entitlement));
      },
      onAccountDeleted: () => dispatch(accountDeleted()),
      onUnauthorized: () => dispatch(endRevokedSession()),
      onDisconnected() {
        reconnectTimeoutId = setTimeout(connectSocket, calculateReconnectDelayMs(failureCount));
        failureCount += 1;
      },
    });
  }

  function connectSocket() {
    dispatch(sendWithSessionToken(openSocket));
  }

  connectSocket();
  return function stopEntitlementUpdates() {
    isStopped = true;
    clearTimeout(reconnectTimeoutId);
    closeSocket?.();
  };
}
