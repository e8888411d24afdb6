import { appleAuth } from '@invertase/react-native-apple-authentication';

export function createPlatformSignIn() {
  return {
    provider: 'apple',

    /** Resolves to `{identityToken, nonce}`, or to null if the user cancels. */
    async requestCredential() {
      try {
        // The library generates the nonce, sends Apple its SHA-256 and returns the raw value.
        const { identityToken, nonce } = await appleAuth.performRequest({
          requestedOperation: appleAuth.Operation.LOGIN,
          requestedScopes: [appleAuth.Scope.EMAIL],
        });
        return { identityToken, nonce };
      } catch (error) {
        if (error.code === appleAuth.Error.CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
