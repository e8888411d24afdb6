import { createOfflineApi } from './fakes/createOfflineApi';
import { FakeKeychain } from './fakes/FakeKeychain';

export const USER = { id: 'user-1', provider: 'email', email: 'coach@example.com' };
export const SESSION_TOKEN = 'session-token';
export const SIGN_IN_RESULT = { data: { sessionToken: SESSION_TOKEN, user: USER } };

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
