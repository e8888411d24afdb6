import { FakeBilling } from '../../../dev/FakeBilling';
import {
  SESSION_TOKEN,
  buildErrorResult,
  buildSignedInOptions,
} from '../../../test/accountSupport';
import { buildDate, buildEntitlement } from '../../../test/builders';
import { deferNextCall } from '../../../test/deferNextCall';
import { flushPromises } from '../../../test/fakes/flushPromises';
import { startApplication } from '../../../test/startApplication';
import { signOut } from '../account/accountCommands';
import { purchaseTier, restorePurchases } from './billingCommands';
import { refreshEntitlement } from './entitlementCommands';
import { trialGameStarted } from './entitlementSlice';
import { selectConfirmationStatus, selectTier } from './tierRules';

const FREE_RESULT = { data: buildEntitlement({ tier: 'free' }) };
const PRO_SUBSCRIPTION = { tier: 'pro', expiresAt: buildDate(30) };
const OVERDUE_PRO = { tier: 'pro', checkedAt: buildDate(-8) };

async function startSignedIn(entitlement, { apiResults, subscription } = {}) {
  const { store, services } = await startApplication(
    buildSignedInOptions({
      data: { entitlement },
      apiResults,
      services: { billing: new FakeBilling({ subscription }) },
    }),
  );
  await flushPromises();
  return { store, api: services.api, getTier: () => selectTier(store.getState()) };
}

test('replaces the cached tier with the tier from the server', async () => {
  const { getTier } = await startSignedIn(
    { tier: 'pro' },
    { apiResults: { getEntitlement: FREE_RESULT } },
  );
  expect(getTier()).toBe('free');
});

test('measures the cache age by the phone clock and not by the server clock', async () => {
  const getEntitlement = { data: buildEntitlement(OVERDUE_PRO) };
  const { getTier } = await startSignedIn({ tier: 'free' }, { apiResults: { getEntitlement } });
  expect(getTier()).toBe('pro');
});

test.each(['unreachable', 'databaseUnavailable'])(
  'keeps the cached tier after %s',
  async errorCode => {
    const apiResults = { getEntitlement: buildErrorResult(errorCode) };
    const { getTier } = await startSignedIn(
      { tier: 'pro', checkedAt: buildDate(-6) },
      { apiResults },
    );
    expect(getTier()).toBe('pro');
  },
);

test('never resets trialGameUsed to false', async () => {
  const { store } = await startSignedIn(
    { trialGameUsed: true },
    { apiResults: { getEntitlement: FREE_RESULT } },
  );
  expect(store.getState().entitlement.trialGameUsed).toBe(true);
});

test('sends a trial that was used offline at the next refresh', async () => {
  const { store, api } = await startSignedIn({ tier: 'free' });
  store.dispatch(trialGameStarted());
  await flushPromises();
  api.syncEntitlement.mockClear();

  await store.dispatch(refreshEntitlement());

  expect(api.syncEntitlement).toHaveBeenCalledWith(SESSION_TOKEN, {
    tier: 'free',
    expiresAt: null,
    trialGameUsed: true,
  });
});

describe('a response in flight', () => {
  async function dispatchDuringRefresh({ store, api }, command, lateResult) {
    const resolveRequest = deferNextCall(api.getEntitlement);
    const refreshPromise = store.dispatch(refreshEntitlement());
    await flushPromises();
    await store.dispatch(command);
    resolveRequest(lateResult);
    await refreshPromise;
  }

  test('is discarded after sign-out', async () => {
    const application = await startSignedIn({ tier: 'pro' });
    await dispatchDuringRefresh(application, signOut(), { data: buildEntitlement() });
    expect(application.getTier()).toBe('free');
  });

  test('does not undo a purchase', async () => {
    const application = await startSignedIn({ tier: 'free' });
    await dispatchDuringRefresh(application, purchaseTier('pro'), FREE_RESULT);
    expect(application.getTier()).toBe('pro');
  });
});

describe('billing', () => {
  test('confirms an overdue tier while the server is unreachable', async () => {
    const { getTier } = await startSignedIn(OVERDUE_PRO, { subscription: PRO_SUBSCRIPTION });
    expect(getTier()).toBe('pro');
  });

  test('leaves the tier of an account overdue when it has no subscription', async () => {
    const { store } = await startSignedIn(OVERDUE_PRO);
    expect(selectConfirmationStatus(store.getState())).toBe('overdue');
  });

  test.each([
    [6, 'pro'],
    [8, 'free'],
  ])(
    'with no account and no subscription, caches a %i-day-old tier as %s',
    async (ageDays, expectedTier) => {
      const entitlement = { tier: 'pro', checkedAt: buildDate(-ageDays) };
      const { store } = await startApplication({ data: { entitlement } });
      await flushPromises();
      expect(store.getState().entitlement.tier).toBe(expectedTier);
    },
  );

  test('reports the renewal of an expired tier to the server', async () => {
    const { api } = await startSignedIn(
      { tier: 'pro', expiresAt: buildDate(-1) },
      { subscription: PRO_SUBSCRIPTION },
    );
    expect(api.syncEntitlement).toHaveBeenCalledWith(
      SESSION_TOKEN,
      expect.objectContaining(PRO_SUBSCRIPTION),
    );
  });

  test('does not lower the tier when a lower one is restored', async () => {
    const { store, getTier } = await startSignedIn(
      { tier: 'allstar' },
      { subscription: PRO_SUBSCRIPTION },
    );
    await store.dispatch(restorePurchases());
    expect(getTier()).toBe('allstar');
  });
});
