import { screen } from '@testing-library/react-native';

import { buildTeam } from '../../../../test/builders';
import { FakeStorage } from '../../../../test/fakes/FakeStorage';
import { pressControl, renderApp } from '../../../../test/renderApp';

async function renderUnreadableStore() {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const storage = Object.assign(new FakeStorage(), { readError: new Error('SQLITE_IOERR') });
  await renderApp({ data: { teams: [buildTeam()] }, services: { storage } });
  return storage;
}

test('opens the teams when Try again succeeds', async () => {
  const storage = await renderUnreadableStore();
  storage.readError = null;
  await pressControl('Try again');
  expect(screen.getByText('Comets')).toBeOnTheScreen();
});

test('starts empty only after confirmation', async () => {
  await renderUnreadableStore();

  await pressControl('Start with no teams');
  await pressControl('Cancel');
  expect(screen.getByText('Your teams didn’t open')).toBeOnTheScreen();

  await pressControl('Start with no teams');
  await pressControl('Yes, continue');
  expect(screen.queryByText('Your teams didn’t open')).toBeNull();
});
