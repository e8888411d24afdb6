import { createOfflineApi } from './fakes/createOfflineApi';
import { FakeKeychain } from './fakes/FakeKeychain';

const DAY_MS = 24 * 60 * 60 * 1000;

export const USER = { id: 'user-1', provider: 'email', email: 'coach@example.com' };
export const SESSION_TOKEN = 'session-token';
export const SIGN_IN_RESULT = { data: { sessionToken: SESSION_TOKEN, user: USER } };

/** The ISO date `dayCount` days from now. */
export const buildDate = dayCount => new Date(Date.now() + dayCount * DAY_MS).toISOString();

export const buildErrorResult = (errorCode, retryAfterSec) => ({
  error: { errorCode, retryAfterSec },
});

/** An offline `api` service of Jest mocks. `openSockets` holds the handlers of each open socket. */
export function createMockApi(resultsByMethodName = {}) {
  const api = { openSockets: [] };
  Object.entries(createOfflineApi()).forEach(([methodName, callOffline]) => {
    api[methodName] = jest.fn(async () => resultsByMethodName[methodName] ?? callOffline());
  });
  api.openEntitlementSocket = jest.fn((sessionToken, handlers) => {
    api.openSockets.push(handlers);
    return function closeSocket() {
      api.openSockets = api.openSockets.filter(openHandlers => openHandlers !== handlers);
    };
  });
  return api;
}

/** Makes the next call of `mockMethod` wait, and returns the function that resolves it. */
export function deferNextCall(mockMethod) {
  let resolveCall;
  mockMethod.mockReturnValueOnce(
    new Promise(resolve => {
      resolveCall = resolve;
    }),
  );
  return resolveCall;
}

/** Options of startApplication or renderApp for a signed-in user. */
export function buildSignedInOptions({ data, apiResults, services, ...options } = {}) {
  return {
    data: { account: { status: 'signedIn', user: USER }, ...data },
    services: {
      api: createMockApi(apiResults),
      keychain: new FakeKeychain(SESSION_TOKEN),
      ...services,
    },
    ...options,
  };
}
