// Entry point of the browser preview, the screenshots and the end-to-end tests.
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createApplication } from '../../src/createApplication';
import { buildSampleData, buildSampleGame } from '../sampleData';
import { scenarios } from '../scenarios';
import { findScreenProblems } from '../screenshots/checks/findScreenProblems';
import { waitForStableScreen } from '../screenshots/checks/waitForStableScreen';
import { connectControlPanel } from './connectControlPanel';
import { createPreviewServices } from './createPreviewServices';
import { emulateDisplay } from './emulateDisplay';
import { prepareScenario } from './prepareScenario';
import { seedOnFirstVisit } from './savedData';

async function prepareSavedData() {
  const settingsResponse = await fetch('/settings.json');
  const { apiUrl } = await settingsResponse.json();
  const services = createPreviewServices(apiUrl);
  // An end-to-end test sets previewLaunchOptions before the page loads.
  const { data = buildSampleData(), routes } = window.previewLaunchOptions ?? {
    data: buildSampleData({ activeGames: [buildSampleGame()] }),
  };
  await seedOnFirstVisit(services.storage, data);
  return { services, routes };
}

async function startPreview() {
  const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
  const scenarioName = parameters.scenario;
  emulateDisplay(parameters);
  // A phone has its fonts before the first layout.
  await Promise.all(Array.from(document.fonts, font => font.load()));

  const {
    services,
    routes,
    steps = [],
  } = scenarioName
    ? await prepareScenario({ scenarioName, hasLongNames: 'longNames' in parameters })
    : await prepareSavedData();
  const application = createApplication(services);
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    initialProps: { application, initialRoutes: routes },
    rootTag: document.getElementById('root'),
  });
  if (window.parent !== window) {
    connectControlPanel({ billing: services.billing, scenarioName });
  }

  // Read by the screenshot tool and the end-to-end tests.
  window.preview = {
    ...application,
    scenarioNames: Object.keys(scenarios),
    steps,
    findScreenProblems,
    waitForStableScreen,
  };
}

window.previewStarted = startPreview().catch(error => {
  document.getElementById('launch-status').textContent = error.message;
  throw error;
});
