import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { flushPromises } from './fakes/flushPromises';
import { startApplication } from './startApplication';

/** Runs `action`, then lets promises settle and React render. */
export async function performAction(action) {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // Effects of that render can start promises of their own.
  await act(flushPromises);
}

/**
 * Renders the whole app with the real store and navigation. Takes the options of startApplication,
 * and `routes` as the initial stack. Returns `{store, services, stopApplication}`.
 */
export async function renderApp({ routes, ...options } = {}) {
  const application = await startApplication(options);
  render(<App application={application} initialRoutes={routes} />);
  await act(flushPromises);
  return application;
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await performAction(() => fireEvent.press(control));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await performAction(() => fireEvent.changeText(input, text));
}
