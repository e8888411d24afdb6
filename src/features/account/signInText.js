import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { INVALID_EMAIL_MESSAGE } from './signInRules';

export const PROVIDERS = {
  apple: { label: 'Apple', icon: 'apple' },
  google: { label: 'Google', icon: 'google' },
  email: { label: 'email', icon: 'email-outline' },
};

const PLATFORM_FAILURE_MESSAGE =
  'That sign-in didn’t go through. Check your connection and try again, or use email.';

const MESSAGES_BY_ERROR_CODE = {
  unreachable: 'Can’t connect. Signing in needs Wi-Fi or a signal.',
  invalidEmail: INVALID_EMAIL_MESSAGE,
  mailUnavailable: 'We couldn’t send the email. Try again in a moment.',
  codeIncorrect: 'That code isn’t right. Check the latest email and try again.',
  codeExpired: 'That code has expired. Send a new one.',
  codeAttemptsExceeded: 'Too many wrong tries for that code. Send a new one.',
  invalidIdentityToken: PLATFORM_FAILURE_MESSAGE,
  providerUnavailable: PLATFORM_FAILURE_MESSAGE,
  providerNotConfigured: 'That sign-in isn’t available. Use email instead.',
  keychainUnavailable: 'This phone couldn’t save your sign-in. Try again.',
};

export function formatSignInError({ errorCode, retryAfterSec }) {
  if (errorCode === 'rateLimited') {
    const delayText = formatDistanceStrict(retryAfterSec * 1000, 0, { roundingMethod: 'ceil' });
    return `Too many tries. Try again in ${delayText}.`;
  }
  return MESSAGES_BY_ERROR_CODE[errorCode] ?? 'Sign-in isn’t working right now. Try again soon.';
}
