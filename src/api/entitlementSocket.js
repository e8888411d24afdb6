const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * @typedef {object} EntitlementSocketHandlers
 * @property {(entitlement: import('./apiClient').Schemas['EntitlementResponse']) => void} onEntitlement
 * @property {() => void} onAccountDeleted
 * @property {() => void} onUnauthorized The server rejected the token and closed the socket.
 * @property {() => void} onDisconnected The socket closed, or never opened, for any other reason.
 */

/**
 * Opens the entitlement WebSocket. Returns `closeSocket()`, after which no handler is called.
 * @param {string} apiUrl
 * @param {string} sessionToken
 * @param {EntitlementSocketHandlers} handlers
 */
export function openEntitlementSocket(apiUrl, sessionToken, handlers) {
  const baseUrl = apiUrl.replace(/^http/, 'ws').replace(/\/$/, '');
  const socket = new WebSocket(`${baseUrl}/entitlement/updates`);

  socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', sessionToken }));
  socket.onmessage = event => {
    const message = JSON.parse(event.data);
    if (message.type === 'entitlement') {
      handlers.onEntitlement(message.entitlement);
    } else if (message.type === 'accountDeleted') {
      handlers.onAccountDeleted();
    }
  };
  socket.onclose = event =>
    event.code === UNAUTHORIZED_CLOSE_CODE ? handlers.onUnauthorized() : handlers.onDisconnected();

  return function closeSocket() {
    // React Native on Android ignores close() until the socket has opened.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
