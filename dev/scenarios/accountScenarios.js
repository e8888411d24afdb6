import { buildDate } from '../../test/builders';
import { createOfflineApi } from '../../test/fakes/createOfflineApi';
import { buildSampleData } from '../sampleData';
import { SAMPLE_USER, buildSignedInScenario, createPendingPromise } from './accountScenarioSupport';

const ACCOUNT_ROUTES = [{ name: 'Teams' }, { name: 'Account' }];
const DELETE_ROUTES = [...ACCOUNT_ROUTES, { name: 'DeleteAccount' }];
const SEND_STEPS = [{ fill: 'Email address', text: SAMPLE_USER.email }, { press: 'Send code' }];
const DELETE_STEPS = [
  { fill: 'Type DELETE to confirm', text: 'DELETE' },
  { press: 'Delete account' },
];

const createErrorResponder = (errorCode, retryAfterSec) => async () => ({
  error: { errorCode, retryAfterSec },
});

function buildEmailScenario({ api, steps = SEND_STEPS, routes = [] }) {
  return {
    routes: [{ name: 'Welcome' }, { name: 'EmailSignIn' }, ...routes],
    configureServices(services) {
      services.api = createOfflineApi(api);
    },
    steps,
  };
}

function buildCodeScenario({ api, text = '042917', resendDelaySec = 60 }) {
  return buildEmailScenario({
    api,
    routes: [{ name: 'SignInCode', params: { email: SAMPLE_USER.email, resendDelaySec } }],
    steps: [{ fill: 'Sign-in code', text }],
  });
}

export const accountScenarios = {
  welcome: {},
  'welcome-android': {
    configureServices(services) {
      services.platformSignIn.provider = 'google';
    },
  },
  'welcome-signing-in': {
    configureServices(services) {
      services.platformSignIn.requestCredential = createPendingPromise;
    },
    steps: [{ press: 'Sign in with Apple' }],
  },
  'welcome-offline': {
    configureServices(services) {
      services.api = createOfflineApi();
      services.platformSignIn.requestCredential = async () => ({ identityToken: 'sample-token' });
    },
    steps: [{ press: 'Sign in with Apple' }],
  },
  'welcome-session-expired': {
    data: buildSampleData({ account: { status: 'expired', user: SAMPLE_USER } }),
  },
  'welcome-account-deleted': { data: buildSampleData({ account: { status: 'deleted' } }) },

  'sign-in-email': buildEmailScenario({ steps: [] }),
  'sign-in-email-invalid': buildEmailScenario({
    steps: [{ fill: 'Email address', text: 'dana@example' }, { press: 'Send code' }],
  }),
  'sign-in-email-offline': buildEmailScenario({}),
  'sign-in-email-rate-limited': buildEmailScenario({
    api: { requestEmailCode: createErrorResponder('rateLimited', 42) },
  }),
  'sign-in-code': buildCodeScenario({ text: '042' }),
  'sign-in-code-checking': buildCodeScenario({ api: { verifyEmailCode: createPendingPromise } }),
  'sign-in-code-offline': buildCodeScenario({}),
  'sign-in-code-incorrect': buildCodeScenario({
    api: { verifyEmailCode: createErrorResponder('codeIncorrect') },
  }),
  'sign-in-code-expired': buildCodeScenario({
    api: { verifyEmailCode: createErrorResponder('codeExpired') },
    resendDelaySec: 0,
  }),
  'sign-in-code-rate-limited': buildCodeScenario({
    api: { verifyEmailCode: createErrorResponder('rateLimited', 3 * 60 * 60) },
  }),

  account: buildSignedInScenario({ routes: ACCOUNT_ROUTES }),
  'account-free': buildSignedInScenario({
    routes: ACCOUNT_ROUTES,
    user: { ...SAMPLE_USER, provider: 'apple', email: 'k7x2mq9w4z8r@privaterelay.appleid.com' },
    entitlement: { tier: 'free' },
  }),
  'account-lapsed': buildSignedInScenario({
    routes: ACCOUNT_ROUTES,
    entitlement: { tier: 'pro', expiresAt: buildDate(-3) },
  }),
  'account-unconfirmed': buildSignedInScenario({
    routes: ACCOUNT_ROUTES,
    entitlement: { checkedAt: buildDate(-8) },
  }),
  'account-local': {
    data: buildSampleData({ entitlement: { tier: 'pro' } }),
    routes: ACCOUNT_ROUTES,
  },
  'account-sign-out': buildSignedInScenario({
    routes: ACCOUNT_ROUTES,
    steps: [{ press: 'Sign out' }],
  }),
  'account-sign-out-erase': buildSignedInScenario({
    routes: ACCOUNT_ROUTES,
    steps: [{ press: 'Sign out' }, { press: 'Sign out, erase teams' }],
  }),
  'account-delete': buildSignedInScenario({ routes: DELETE_ROUTES }),
  'account-delete-offline': buildSignedInScenario({ routes: DELETE_ROUTES, steps: DELETE_STEPS }),
  'account-delete-refused': buildSignedInScenario({
    routes: DELETE_ROUTES,
    api: { deleteAccount: createErrorResponder('databaseUnavailable') },
    steps: DELETE_STEPS,
  }),
  'account-erase-data': {
    data: buildSampleData(),
    routes: [...ACCOUNT_ROUTES, { name: 'EraseData' }],
  },
};
