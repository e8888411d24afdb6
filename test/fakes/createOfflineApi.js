const respondUnreachable = async () => ({ error: { errorCode: 'unreachable' } });

/** The `api` service of a phone with no signal. It opens no socket. `overrides` replaces calls. */
export function createOfflineApi(overrides) {
  return {
    requestEmailCode: respondUnreachable,
    verifyEmailCode: respondUnreachable,
    signInWithPlatform: respondUnreachable,
    deleteSession: respondUnreachable,
    getEntitlement: respondUnreachable,
    syncEntitlement: respondUnreachable,
    deleteAccount: respondUnreachable,
    openEntitlementSocket: () => function closeSocket() {},
    ...overrides,
  };
}
