import { openEntitlementSocket } from './entitlementSocket';

function openMockSocket() {
  const socket = { send: jest.fn(), close: jest.fn() };
  global.WebSocket = jest.fn(() => socket);
  const handlers = {
    onEntitlement: jest.fn(),
    onAccountDeleted: jest.fn(),
    onUnauthorized: jest.fn(),
    onDisconnected: jest.fn(),
  };
  const closeSocket = openEntitlementSocket('https://api.example.com/', 'token-1', handlers);
  const listCalledHandlers = () =>
    Object.keys(handlers).filter(name => handlers[name].mock.calls.length > 0);
  return { socket, closeSocket, listCalledHandlers };
}

test('sends the token in the first message and not in the URL', () => {
  const { socket } = openMockSocket();

  socket.onopen();

  expect(WebSocket).toHaveBeenCalledWith('wss://api.example.com/entitlement/updates');
  expect(socket.send).toHaveBeenCalledWith('{"type":"authenticate","sessionToken":"token-1"}');
});

test.each([
  ['entitlement', ['onEntitlement']],
  ['accountDeleted', ['onAccountDeleted']],
  ['unknownType', []],
])('routes a message of type %s to %j', (type, expectedHandlers) => {
  const { socket, listCalledHandlers } = openMockSocket();

  socket.onmessage({ data: JSON.stringify({ type }) });

  expect(listCalledHandlers()).toEqual(expectedHandlers);
});

test.each([
  [4401, 'onUnauthorized'],
  [1006, 'onDisconnected'],
])('routes close code %i to %s', (code, expectedHandler) => {
  const { socket, listCalledHandlers } = openMockSocket();

  socket.onclose({ code });

  expect(listCalledHandlers()).toEqual([expectedHandler]);
});

test('closes a socket that opens after closeSocket without sending the token', () => {
  const { socket, closeSocket } = openMockSocket();
  closeSocket();

  socket.onopen();

  expect(socket.send).not.toHaveBeenCalled();
  expect(socket.close).toHaveBeenCalledTimes(2);
});
