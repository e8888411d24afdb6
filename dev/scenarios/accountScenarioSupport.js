import { createOfflineApi } from '../../test/fakes/createOfflineApi';
import { buildSampleData } from '../sampleData';

export const SAMPLE_USER = {
  id: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  provider: 'email',
  email: 'dana.delgado@example.com',
};

export const createPendingPromise = () => new Promise(() => {});

/** A scenario with the sample teams, a signed-in user and an offline API with `api` as overrides. */
export function buildSignedInScenario({ user = SAMPLE_USER, entitlement, api, ...scenario }) {
  return {
    data: buildSampleData({ account: { status: 'signedIn', user }, entitlement }),
    async configureServices(services) {
      services.api = createOfflineApi(api);
      await services.keychain.setSessionToken('sample-token');
    },
    ...scenario,
  };
}
