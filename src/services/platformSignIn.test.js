import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createPlatformSignIn as createGoogleSignIn } from './platformSignIn.android';
import { createPlatformSignIn as createAppleSignIn } from './platformSignIn.ios';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    performRequest: jest.fn(),
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
  isCancelledResponse: response => response.type === 'cancelled',
}));

describe('iOS', () => {
  const { requestCredential } = createAppleSignIn();

  test('returns only the identity token and the raw nonce', async () => {
    appleAuth.performRequest.mockResolvedValue({ identityToken: 'jwt', nonce: 'raw', user: '001' });
    expect(await requestCredential()).toEqual({ identityToken: 'jwt', nonce: 'raw' });
  });

  test('returns null when the user cancels', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1001' });
    expect(await requestCredential()).toBeNull();
  });

  test('rejects on any other error', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1004' });
    await expect(requestCredential()).rejects.toEqual({ code: '1004' });
  });
});

describe('Android', () => {
  const { requestCredential } = createGoogleSignIn({ googleWebClientId: 'web-client' });

  test('returns an identity token for googleWebClientId', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'jwt' } });
    expect(await requestCredential()).toEqual({ identityToken: 'jwt' });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web-client' });
  });

  test('returns null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await requestCredential()).toBeNull();
  });
});
