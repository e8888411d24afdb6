const SESSION_TOKEN_KEY = 'keychain/sessionToken';

export function createPreviewKeychain() {
  return {
    getSessionToken: async () => localStorage.getItem(SESSION_TOKEN_KEY),
    setSessionToken: async sessionToken => localStorage.setItem(SESSION_TOKEN_KEY, sessionToken),
    deleteSessionToken: async () => localStorage.removeItem(SESSION_TOKEN_KEY),
  };
}
