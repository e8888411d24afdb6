import { screen } from '@testing-library/react-native';

import { findHeading } from '../../../../test/accountSteps';
import {
  SESSION_TOKEN,
  SIGN_IN_RESULT,
  USER,
  buildErrorResult,
  buildSignedInOptions,
  createMockApi,
} from '../../../../test/accountSupport';
import { buildActiveGame, buildPlayer, buildTeam } from '../../../../test/builders';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { selectTier } from '../../plans/tierRules';

const renderWelcome = data =>
  renderApp({ data, services: { api: createMockApi({ signInWithPlatform: SIGN_IN_RESULT }) } });

test('opens Teams with no account', async () => {
  await renderApp();
  await pressControl('Set up now, sign in later');
  expect(await findHeading('Teams')).toBeOnTheScreen();
});

describe('platform sign-in', () => {
  test('exchanges the credential for a session and opens Teams', async () => {
    const { services } = await renderWelcome();

    await pressControl('Sign in with Apple');

    expect(services.api.signInWithPlatform).toHaveBeenCalledWith({
      provider: 'apple',
      identityToken: 'identity-token',
      nonce: 'nonce',
    });
    expect(services.keychain.sessionToken).toBe(SESSION_TOKEN);
    expect(await findHeading('Teams')).toBeOnTheScreen();
  });

  test('shows no error when the user cancels', async () => {
    const { services } = await renderWelcome();
    services.platformSignIn.requestCredential.mockResolvedValue(null);

    await pressControl('Sign in with Apple');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeEnabled();
  });

  test.each([
    ['platformSignIn', 'requestCredential', /or use email/],
    ['keychain', 'setSessionToken', /couldn’t save your sign-in/],
  ])('shows an error when %s.%s rejects', async (serviceName, methodName, expectedText) => {
    const { services } = await renderWelcome();
    jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('Native failure'));

    await pressControl('Sign in with Apple');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  test.each([
    [USER.id, 'allstar'],
    ['other-user', 'free'],
  ])('after an expired session of %s, has the tier %s', async (previousUserId, expectedTier) => {
    const { store } = await renderWelcome({
      account: { status: 'expired', user: { ...USER, id: previousUserId } },
    });

    await pressControl('Sign in with Apple');

    expect(selectTier(store.getState())).toBe(expectedTier);
  });
});

describe('a 401', () => {
  const renderUnauthorized = data =>
    renderApp(
      buildSignedInOptions({
        data: { teams: [buildTeam()], players: [buildPlayer()], ...data },
        apiResults: { getEntitlement: buildErrorResult('unauthorized') },
      }),
    );

  test('opens Welcome and keeps the teams and the cached tier', async () => {
    const { store } = await renderUnauthorized();

    await pressControl('Go to my teams');

    expect(screen.getByRole('button', { name: /^Comets/ })).toBeOnTheScreen();
    expect(selectTier(store.getState())).toBe('allstar');
  });

  test('opens Welcome only after the opened game ends', async () => {
    const { store } = await renderUnauthorized({ activeGames: [buildActiveGame()] });
    expect(store.getState().account.status).toBe('expired');

    await pressControl('End Game');
    await pressControl('End and save score');

    expect(await findHeading('Welcome back.')).toBeOnTheScreen();
  });
});
