import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from './App';
import { createApplication } from './createApplication';

/** Starts the application on `services` and registers its root component with the native host. */
export function registerApp(services) {
  const application = createApplication(services);
  const Root = () => <App application={application} />;
  AppRegistry.registerComponent(appName, () => Root);
}
