import { randomUUID } from 'node:crypto';

export const SIGN_IN_CODE = '042917';

const buildError = (status, errorCode) => ({ status, body: { errorCode, message: errorCode } });

const buildEntitlementResponse = ({ trialGameUsed }) => ({
  status: 200,
  body: { tier: 'free', expiresAt: null, trialGameUsed, checkedAt: new Date().toISOString() },
});

/** The API's routes on in-memory accounts. As in production, sync never changes the tier. */
export class FakeBackend {
  accountsByEmail = new Map();
  accountsByToken = new Map();
  pendingEmails = new Set();

  /** Returns `{status, body, headers}`. `route` is a method and a path. */
  handleRequest({ route, sessionToken, body }) {
    if (route === 'POST /auth/email/request') {
      this.pendingEmails.add(body.email);
      return { status: 202 };
    }
    if (route === 'POST /auth/email/verify') {
      return this.verifyCode(body);
    }

    const account = this.accountsByToken.get(sessionToken);
    if (!account || this.accountsByEmail.get(account.user.email) !== account) {
      return buildError(401, 'unauthorized');
    }
    switch (route) {
      case 'GET /entitlement':
        return buildEntitlementResponse(account);
      case 'POST /entitlement/sync':
        account.trialGameUsed ||= body.trialGameUsed;
        return buildEntitlementResponse(account);
      case 'DELETE /auth/session':
        this.accountsByToken.delete(sessionToken);
        return { status: 204 };
      case 'DELETE /account':
        this.accountsByEmail.delete(account.user.email);
        return { status: 204 };
      default:
        return buildError(404, 'notFound');
    }
  }

  verifyCode({ email, code }) {
    if (!this.pendingEmails.has(email)) {
      return buildError(400, 'codeExpired');
    }
    if (code !== SIGN_IN_CODE) {
      return buildError(400, 'codeIncorrect');
    }
    this.pendingEmails.delete(email);
    return { status: 200, body: this.createSession(email) };
  }

  createSession(email) {
    if (!this.accountsByEmail.has(email)) {
      const createdAt = new Date().toISOString();
      const user = { id: randomUUID(), provider: 'email', authId: email, email, createdAt };
      this.accountsByEmail.set(email, { user, trialGameUsed: false });
    }
    const account = this.accountsByEmail.get(email);
    const sessionToken = randomUUID();
    this.accountsByToken.set(sessionToken, account);
    return { sessionToken, user: account.user };
  }
}
