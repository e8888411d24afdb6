// Entry point of debug builds on a phone or simulator.
import { TurboModuleRegistry } from 'react-native';

import { googleWebClientId } from '../src/config';
import { registerApp } from '../src/registerApp';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { DEV_API_PORT } from './apiAddresses';
import { FakeBilling } from './FakeBilling';

/** The development server runs on the same computer as Metro. */
function getDevApiUrl() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  // An iPhone that cannot reach Metro loads its embedded bundle, whose file URL has no host.
  const hostname = new URL(scriptURL).hostname || 'localhost';
  return `http://${hostname}:${DEV_API_PORT}`;
}

registerApp({
  ...createDeviceServices({ apiUrl: getDevApiUrl(), googleWebClientId }),
  billing: new FakeBilling(),
});
