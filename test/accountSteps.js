import { screen, waitFor } from '@testing-library/react-native';

import { USER } from './accountSupport';
import { FakeBackend, SIGN_IN_CODE } from './fakes/FakeBackend';
import { startHttpFake } from './fakes/startHttpFake';
import { pressControl, renderApp, typeText } from './renderApp';

export const WELCOME_TITLE = 'Every player gets a big entrance.';

export const findHeading = name => screen.findByRole('heading', { name });

export async function requestSignInCode(email = USER.email) {
  await pressControl('Continue with email');
  await typeText('Email address', email);
  await pressControl('Send code');
}

export async function signInByEmail() {
  await requestSignInCode();
  await typeText('Sign-in code', SIGN_IN_CODE);
}

/** From Account, opens the deletion screen that `actionLabel` names and confirms it. */
export async function confirmDeletion(actionLabel = 'Delete account') {
  await pressControl(actionLabel);
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressControl(actionLabel);
}

export const waitForSync = store =>
  waitFor(() => expect(store.getState().entitlement.isSyncPending).toBe(false));

/** Renders the app on the free tier with `records`, and signs in against the HTTP fake. */
export async function renderSignedInOverHttp(records) {
  const backend = new FakeBackend();
  const { store } = await renderApp({
    data: records && {
      ...records,
      account: { status: 'signedOut' },
      entitlement: { tier: 'free' },
    },
    services: { api: await startHttpFake(backend) },
  });
  await signInByEmail();
  await findHeading('Teams');
  await waitForSync(store);
  return { store, backend };
}
