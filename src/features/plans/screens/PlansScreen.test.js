import { screen } from '@testing-library/react-native';

import { FakeBilling } from '../../../../dev/FakeBilling';
import { findHeading } from '../../../../test/accountSteps';
import { buildSignedInOptions } from '../../../../test/accountSupport';
import { buildDate, buildEntitlement } from '../../../../test/builders';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { createBilling } from '../../../services/billing';
import { selectTier } from '../tierRules';

const renderPlans = ({ tier = 'free', reason, billing = new FakeBilling() } = {}) =>
  renderApp({
    data: { entitlement: { tier } },
    services: { billing },
    routes: [{ name: 'Teams' }, { name: 'Account' }, { name: 'Plans', params: { reason } }],
  });

test.each([
  ['free', 'schedule', /The schedule comes with/, 'Subscribe to Pro'],
  ['free', 'watch', /Watch control comes with/, 'Subscribe to Pro'],
  ['free', 'readOnlyTeam', /covers your first team/, 'Subscribe to Pro'],
  ['free', 'readOnlyPlayer', /covers your first 3 players/, 'Subscribe to Pro'],
  ['free', 'announcer', /introductions come with/, 'Subscribe to All-Star'],
  ['pro', undefined, /Every plan works/, 'Subscribe to All-Star'],
])(
  'on tier %s, explains %s and offers the lowest sufficient tier',
  async (tier, reason, expectedText, expectedButton) => {
    await renderPlans({ tier, reason });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedButton })).toBeEnabled();
  },
);

test('names a lapsed tier, which the server reports as free, and offers to renew it', async () => {
  await renderApp({
    ...buildSignedInOptions({
      data: { entitlement: { tier: 'allstar', expiresAt: buildDate(-1) } },
      apiResults: { getEntitlement: { data: buildEntitlement({ tier: 'free' }) } },
    }),
    routes: [{ name: 'Teams' }, { name: 'Plans', params: { reason: 'trialUsed' } }],
  });
  expect(screen.getByText(/^All-Star ended on/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe to All-Star' })).toBeEnabled();
});

test('names a lapsed tier to an operator with no account', async () => {
  await renderApp({
    data: { entitlement: { tier: 'pro', expiresAt: buildDate(-1) } },
    routes: [{ name: 'Teams' }, { name: 'Plans' }],
  });
  expect(screen.getByText(/^Pro ended on/)).toBeOnTheScreen();
});

test('offers the subscription settings instead of Subscribe on the top tier', async () => {
  await renderPlans({ tier: 'allstar' });
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  expect(screen.getByRole('link', { name: 'Subscription settings' })).toBeOnTheScreen();
});

test('disables Subscribe until the prices have loaded', async () => {
  await renderPlans({ billing: { getProducts: () => new Promise(() => {}) } });
  expect(screen.getByRole('button', { name: 'Subscribe to Pro' })).toBeDisabled();
});

test('purchases the selected tier', async () => {
  const { store } = await renderPlans();

  await pressControl(/All-Star/, 'radio');
  await pressControl('Subscribe to All-Star');

  expect(selectTier(store.getState())).toBe('allstar');
});

test('returns to the previous screen after a purchase', async () => {
  await renderPlans();

  await pressControl('Subscribe to Pro');
  await pressControl('Continue');

  expect(await findHeading('Account')).toBeOnTheScreen();
});

test.each([
  ['cancelled', /Cancelled/],
  ['refused', /The store declined/],
  ['unavailable', /The store isn’t available/],
])('explains a purchase that is %s and keeps the tier', async (outcome, expectedText) => {
  const { store, services } = await renderPlans();
  services.billing.setOutcome(outcome);

  await pressControl('Subscribe to Pro');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  expect(selectTier(store.getState())).toBe('free');
});

test('reports the billing service of release builds as unavailable', async () => {
  await renderPlans({ billing: createBilling() });
  expect(screen.getByRole('alert')).toHaveTextContent(/The store isn’t available/);
});

test('loads the prices again on retry', async () => {
  const { services } = await renderPlans({ billing: new FakeBilling({ outcome: 'unavailable' }) });
  services.billing.setOutcome('success');

  await pressControl('Try again');

  expect(screen.getByText('$2.99 / month')).toBeOnTheScreen();
});

test.each([
  ['an active subscription', { tier: 'pro', expiresAt: buildDate(9) }, 'Welcome to Pro.'],
  ['an expired subscription', { tier: 'pro', expiresAt: buildDate(-1) }, 'Nothing to restore'],
  ['no subscription', undefined, 'Nothing to restore'],
])('shows the result of restoring %s', async (_, subscription, expectedText) => {
  await renderPlans({ billing: new FakeBilling({ subscription }) });
  await pressControl('Restore');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
