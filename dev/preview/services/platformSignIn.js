import axios from 'axios';

import { createId } from '../../../src/utils/createId';

const TEST_IDENTITY = { provider: 'apple', subject: 'preview-coach', email: 'coach@example.com' };

/** Signs in as one test user, with a token from the development server's identity issuer. */
export function createPreviewPlatformSignIn({ apiUrl }) {
  return {
    provider: TEST_IDENTITY.provider,
    async requestCredential() {
      const nonce = createId();
      const { data } = await axios.post(`${apiUrl}/dev/identity-token`, {
        ...TEST_IDENTITY,
        nonce,
      });
      return { identityToken: data.identityToken, nonce };
    },
  };
}
