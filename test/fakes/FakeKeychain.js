export class FakeKeychain {
  constructor(sessionToken = null) {
    this.sessionToken = sessionToken;
  }

  async getSessionToken() {
    return this.sessionToken;
  }

  async setSessionToken(sessionToken) {
    this.sessionToken = sessionToken;
  }

  async deleteSessionToken() {
    this.sessionToken = null;
  }
}
