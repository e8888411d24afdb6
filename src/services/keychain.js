import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'app.fanfare.session';

export function createKeychain() {
  return {
    async getSessionToken() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async setSessionToken(sessionToken) {
      // The watch can launch the app while the phone is locked.
      const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK;
      await setGenericPassword('session', sessionToken, { service: SERVICE, accessible });
    },
    async deleteSessionToken() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
