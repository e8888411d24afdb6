import { startHttpFake, startLoopbackServer } from '../../test/fakes/startHttpFake';

const UNREACHABLE_RESULT = { error: { errorCode: 'unreachable' } };

afterEach(() => jest.useRealTimers());

test('sends the session token as a bearer token', async () => {
  const handleRequest = jest.fn(() => ({ status: 204 }));
  const api = await startHttpFake({ handleRequest });

  await api.deleteSession('token-1');

  expect(handleRequest).toHaveBeenCalledWith({
    route: 'DELETE /auth/session',
    sessionToken: 'token-1',
  });
});

test('returns errorCode and Retry-After from an error response', async () => {
  const api = await startHttpFake({
    handleRequest: () => ({
      status: 429,
      headers: { 'Retry-After': '42' },
      body: { errorCode: 'rateLimited', message: 'Too many requests.' },
    }),
  });

  expect(await api.requestEmailCode({ email: 'coach@example.com' })).toEqual({
    error: { errorCode: 'rateLimited', retryAfterSec: 42 },
  });
});

test.each([200, 401, 502])('reports an HTML page with status %i as unreachable', async status => {
  const api = await startLoopbackServer((request, response) =>
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<p>Park Wi-Fi</p>'),
  );

  expect(await api.deleteAccount('token-1')).toEqual(UNREACHABLE_RESULT);
});

test('reports a dropped connection as unreachable', async () => {
  const api = await startLoopbackServer(request => request.socket.destroy());

  expect(await api.getEntitlement('token-1')).toEqual(UNREACHABLE_RESULT);
});

test('reports a request as unreachable after a timeout of 10 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const api = await startLoopbackServer(() => jest.advanceTimersByTime(10_000));

  expect(await api.getEntitlement('token-1')).toEqual(UNREACHABLE_RESULT);
});
