import { FakeBilling } from '../../dev/FakeBilling';
import { createOfflineApi } from './createOfflineApi';

export function createFakeAccountServices() {
  return {
    api: createOfflineApi(),
    billing: new FakeBilling(),
    platformSignIn: {
      provider: 'apple',
      requestCredential: jest.fn(async () => ({ identityToken: 'identity-token', nonce: 'nonce' })),
    },
  };
}
