import {
  SESSION_TOKEN,
  buildErrorResult,
  buildSignedInOptions,
} from '../../../test/accountSupport';
import { buildEntitlement } from '../../../test/builders';
import { FakeKeychain } from '../../../test/fakes/FakeKeychain';
import { flushPromises } from '../../../test/fakes/flushPromises';
import { startApplication } from '../../../test/startApplication';
import { purchaseTier } from '../plans/billingCommands';
import { selectTier } from '../plans/tierRules';
import { signOut } from './accountCommands';

async function startSignedIn(options) {
  const { store, services } = await startApplication(buildSignedInOptions(options));
  await flushPromises();
  return { store, ...services, getStatus: () => store.getState().account.status };
}

async function emitEvents(service, ...events) {
  events.forEach(service.emitEvent);
  await flushPromises();
}

afterEach(() => jest.useRealTimers());

describe('refresh', () => {
  test.each([
    ['the foreground', 'appLifecycle', [{ isForeground: true }], 1],
    ['the background', 'appLifecycle', [{ isForeground: false }], 0],
    ['a reconnection', 'network', [{ isConnected: false }, { isConnected: true }], 1],
    ['an unchanged connection', 'network', [{ isConnected: true }], 0],
  ])('request count after %s', async (_, serviceName, events, expectedCount) => {
    const application = await startSignedIn();
    application.api.getEntitlement.mockClear();

    await emitEvents(application[serviceName], ...events);

    expect(application.api.getEntitlement).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('session token', () => {
  test('is deleted at launch if an earlier installation left it', async () => {
    const keychain = new FakeKeychain(SESSION_TOKEN);
    await startApplication({ services: { keychain } });
    await flushPromises();
    expect(keychain.sessionToken).toBeNull();
  });

  test('expires the session if a restored backup lacks it', async () => {
    const { getStatus } = await startSignedIn({ services: { keychain: new FakeKeychain() } });
    expect(getStatus()).toBe('expired');
  });

  test('keeps the session if the keychain read fails', async () => {
    const keychain = { getSessionToken: () => Promise.reject(new Error('errSecNotAvailable')) };
    const { getStatus } = await startSignedIn({ services: { keychain } });
    expect(getStatus()).toBe('signedIn');
  });

  test('is deleted after a 401', async () => {
    const { keychain } = await startSignedIn({
      apiResults: { getEntitlement: buildErrorResult('unauthorized') },
    });
    expect(keychain.sessionToken).toBeNull();
  });

  test('is revoked and deleted at sign-out', async () => {
    const { store, api, keychain } = await startSignedIn();

    store.dispatch(signOut());
    await flushPromises();

    expect(api.deleteSession).toHaveBeenCalledWith(SESSION_TOKEN);
    expect(keychain.sessionToken).toBeNull();
  });
});

describe('WebSocket', () => {
  test('applies a pushed entitlement', async () => {
    const { store, api } = await startSignedIn();
    api.openSockets[0].onEntitlement(buildEntitlement({ tier: 'pro' }));
    expect(selectTier(store.getState())).toBe('pro');
  });

  test('does not undo a purchase that the server has not received', async () => {
    const { store, api } = await startSignedIn({ data: { entitlement: { tier: 'free' } } });
    await store.dispatch(purchaseTier('pro'));

    api.openSockets[0].onEntitlement(buildEntitlement({ tier: 'free' }));

    expect(selectTier(store.getState())).toBe('pro');
  });

  test.each([
    ['onUnauthorized', 'expired'],
    ['onAccountDeleted', 'deleted'],
  ])('%s sets the account status to %s', async (handlerName, expectedStatus) => {
    const { api, getStatus } = await startSignedIn();
    api.openSockets[0][handlerName]();
    expect(getStatus()).toBe(expectedStatus);
  });

  test('closes at sign-out', async () => {
    const { store, api } = await startSignedIn();
    store.dispatch(signOut());
    expect(api.openSockets).toHaveLength(0);
  });

  test.each([
    [[true, false], 0],
    [[false, true, false, true], 1],
  ])('after isForeground events %j, has %i open sockets', async (values, expectedCount) => {
    const { api, appLifecycle } = await startSignedIn();
    await emitEvents(appLifecycle, ...values.map(isForeground => ({ isForeground })));
    expect(api.openSockets).toHaveLength(expectedCount);
  });

  test('reconnects after a delay that doubles with each failure', async () => {
    const { api } = await startSignedIn();
    jest.useFakeTimers();
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0);
    const delaysMs = [];

    for (let failureCount = 0; failureCount < 3; failureCount += 1) {
      const disconnectedAtMs = Date.now();
      api.openSockets.pop().onDisconnected();
      await jest.advanceTimersToNextTimerAsync();
      delaysMs.push(Date.now() - disconnectedAtMs);
    }

    randomSpy.mockRestore();
    expect(delaysMs).toEqual([2000, 4000, 8000]);
  });
});
