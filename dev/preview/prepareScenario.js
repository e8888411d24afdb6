import { FakeKeychain } from '../../test/fakes/FakeKeychain';
import { FakeStorage } from '../../test/fakes/FakeStorage';
import { applyLongNames } from '../sampleData';
import { scenarios } from '../scenarios';
import { seedStorage } from '../seedStorage';
import { createPreviewServices } from './createPreviewServices';

/** Returns the named scenario, with services that touch neither the saved data nor the server. */
export async function prepareScenario({ scenarioName, hasLongNames }) {
  if (!Object.hasOwn(scenarios, scenarioName)) {
    throw new Error(`dev/scenarios has no scenario named "${scenarioName}".`);
  }
  const { data, routes, steps, configureServices } = scenarios[scenarioName];
  const services = {
    ...createPreviewServices(),
    keychain: new FakeKeychain(),
    storage: new FakeStorage(),
  };
  if (data) {
    await seedStorage(services.storage, hasLongNames ? applyLongNames(data) : data);
  }
  await configureServices?.(services);
  return { services, routes, steps };
}
