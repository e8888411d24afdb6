import { GoogleSignin, isCancelledResponse } from '@react-native-google-signin/google-signin';

export function createPlatformSignIn({ googleWebClientId }) {
  return {
    provider: 'google',

    /** Resolves to `{identityToken}`, or to null if the user cancels. */
    async requestCredential() {
      GoogleSignin.configure({ webClientId: googleWebClientId });
      await GoogleSignin.hasPlayServices();
      // Google otherwise reuses the previous account without showing the account chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      return isCancelledResponse(response) ? null : { identityToken: response.data.idToken };
    },
  };
}
