import { screen } from '@testing-library/react-native';

import { findHeading, requestSignInCode, signInByEmail } from '../../../../test/accountSteps';
import {
  SIGN_IN_RESULT,
  USER,
  buildErrorResult,
  createMockApi,
} from '../../../../test/accountSupport';
import { performAction, pressControl, renderApp } from '../../../../test/renderApp';

async function renderWithApi(apiResults) {
  const api = createMockApi({ requestEmailCode: {}, ...apiResults });
  await renderApp({ services: { api } });
  return api;
}

afterEach(() => jest.useRealTimers());

describe('email screen', () => {
  test('sends the address trimmed and in lowercase', async () => {
    const api = await renderWithApi();
    await requestSignInCode(' Coach@Example.com ');
    expect(api.requestEmailCode).toHaveBeenCalledWith({ email: USER.email });
  });

  test('shows an error for a malformed address without sending it', async () => {
    const api = await renderWithApi();
    await requestSignInCode('coach@example');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an address like/);
    expect(api.requestEmailCode).not.toHaveBeenCalled();
  });

  test.each([
    ['unreachable', /Can’t connect/],
    ['mailUnavailable', /couldn’t send the email/],
    ['rateLimited', /Try again in 42 seconds/],
  ])('explains %s and keeps the address', async (errorCode, expectedText) => {
    await renderWithApi({ requestEmailCode: buildErrorResult(errorCode, 42) });
    await requestSignInCode();
    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(USER.email);
  });

  test('accepts an earlier code while sending is rate-limited', async () => {
    await renderWithApi({ requestEmailCode: buildErrorResult('rateLimited', 42) });
    await requestSignInCode();
    await pressControl('I already have a code');
    expect(await findHeading('Check your email')).toBeOnTheScreen();
  });
});

describe('code screen', () => {
  test.each([
    ['codeIncorrect', /isn’t right/, ''],
    ['codeExpired', /has expired/, ''],
    ['codeAttemptsExceeded', /Too many wrong tries/, ''],
    ['rateLimited', /Try again in 2 hours/, '042917'],
    ['unreachable', /Can’t connect/, '042917'],
  ])('explains %s', async (errorCode, expectedText, expectedCode) => {
    await renderWithApi({ verifyEmailCode: buildErrorResult(errorCode, 7000) });
    await signInByEmail();
    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(expectedCode);
  });

  test('retries the same code after a connection failure', async () => {
    const api = await renderWithApi();
    await signInByEmail();
    api.verifyEmailCode.mockResolvedValue(SIGN_IN_RESULT);

    await pressControl('Sign in');

    expect(await findHeading('Teams')).toBeOnTheScreen();
  });

  test('allows one resend every 60 s', async () => {
    jest.useFakeTimers();
    const api = await renderWithApi();
    await requestSignInCode();
    await performAction(() => jest.advanceTimersByTime(59_000));
    expect(screen.getByText('Resend in 0:01')).toBeOnTheScreen();
    await performAction(() => jest.advanceTimersByTime(1000));

    await pressControl('Send a new code');

    expect(api.requestEmailCode).toHaveBeenCalledTimes(2);
    expect(screen.getByText('Resend in 1:00')).toBeOnTheScreen();
  });
});
