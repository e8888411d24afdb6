import { screen } from '@testing-library/react-native';

import {
  WELCOME_TITLE,
  confirmDeletion,
  findHeading,
  signInByEmail,
} from '../../../../test/accountSteps';
import {
  SESSION_TOKEN,
  SIGN_IN_RESULT,
  USER,
  buildSignedInOptions,
  createMockApi,
} from '../../../../test/accountSupport';
import { buildDate, buildTeam } from '../../../../test/builders';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { selectTier } from '../../plans/tierRules';
import { selectTeams } from '../../records/recordSelectors';

const routes = [{ name: 'Teams' }, { name: 'Account' }];
const teams = [buildTeam()];

describe('signed in', () => {
  const renderAccount = entitlement =>
    renderApp(buildSignedInOptions({ data: { teams, entitlement }, routes }));

  test('shows the email address and the user ID', async () => {
    await renderAccount();
    expect(screen.getByText(USER.email)).toBeOnTheScreen();
    expect(screen.getByText(USER.id)).toBeOnTheScreen();
  });

  test.each([
    ['Free', /free game is ready/, { tier: 'free' }],
    ['Free', /free game has been played/, { tier: 'free', trialGameUsed: true }],
    ['Free', /^Pro ended on/, { tier: 'pro', expiresAt: buildDate(-1) }],
    ['Pro', /^Runs through/, { tier: 'pro' }],
    ['All-Star', /No end date/, { tier: 'allstar', expiresAt: null }],
  ])('shows the tier %s with the status %s', async (expectedLabel, expectedStatus, entitlement) => {
    await renderAccount(entitlement);
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('clears the cached tier and keeps the teams at sign-out', async () => {
    const { store } = await renderAccount();

    await pressControl('Sign out');
    await pressControl('Sign out, keep teams');

    expect(await findHeading(WELCOME_TITLE)).toBeOnTheScreen();
    expect(selectTier(store.getState())).toBe('free');
    expect(selectTeams(store.getState())).toEqual(teams);
  });

  test('erases the teams at sign-out after a second confirmation', async () => {
    const { store, services } = await renderAccount();

    await pressControl('Sign out');
    await pressControl('Sign out, erase teams');
    await pressControl('Erase everything');

    expect(selectTeams(store.getState())).toEqual([]);
    expect(services.api.deleteSession).toHaveBeenCalledWith(SESSION_TOKEN);
  });
});

describe('with no account', () => {
  const renderAccount = () =>
    renderApp({
      data: { teams, entitlement: { tier: 'free', trialGameUsed: true } },
      services: { api: createMockApi({ requestEmailCode: {}, verifyEmailCode: SIGN_IN_RESULT }) },
      routes,
    });

  test('returns to Account with the same teams after an email sign-in', async () => {
    const { store } = await renderAccount();
    await signInByEmail();
    expect(screen.getByText('Signed in with email')).toBeOnTheScreen();
    expect(selectTeams(store.getState())).toEqual(teams);
  });

  test('sends the used trial to the account at sign-in', async () => {
    const { services } = await renderAccount();
    await signInByEmail();
    expect(services.api.syncEntitlement).toHaveBeenCalledWith(
      SESSION_TOKEN,
      expect.objectContaining({ trialGameUsed: true }),
    );
  });

  test('erases the local data once DELETE is typed', async () => {
    const { store } = await renderAccount();
    await confirmDeletion('Erase all data');
    expect(await findHeading(WELCOME_TITLE)).toBeOnTheScreen();
    expect(selectTeams(store.getState())).toEqual([]);
  });
});
