import { screen } from '@testing-library/react-native';

import { WELCOME_TITLE, confirmDeletion, findHeading } from '../../../../test/accountSteps';
import { buildErrorResult, buildSignedInOptions } from '../../../../test/accountSupport';
import { buildEntitlement, buildPlayer, buildTeam } from '../../../../test/builders';
import { deferNextCall } from '../../../../test/deferNextCall';
import { FakePhotos } from '../../../../test/fakes/FakePhotos';
import { flushPromises } from '../../../../test/fakes/flushPromises';
import { performAction, pressControl, renderApp, typeText } from '../../../../test/renderApp';
import { startApplication } from '../../../../test/startApplication';
import { selectTeams } from '../../records/recordSelectors';
import { deleteAccount } from '../accountCommands';

const UNAUTHORIZED_RESULT = buildErrorResult('unauthorized');
const UNREACHABLE_RESULT = buildErrorResult('unreachable');

async function renderAccount(deletionResult) {
  const application = await renderApp(
    buildSignedInOptions({
      data: { teams: [buildTeam()], players: [buildPlayer({ photoPath: 'aria.jpg' })] },
      apiResults: { deleteAccount: deletionResult },
      services: { photos: new FakePhotos({ fileNames: ['aria.jpg'] }) },
      routes: [{ name: 'Teams' }, { name: 'Account' }],
    }),
  );
  return { ...application, countTeams: () => selectTeams(application.store.getState()).length };
}

function refreshWithResult({ api, appLifecycle }, result) {
  api.getEntitlement.mockResolvedValue(result);
  return performAction(() => appLifecycle.emitEvent({ isForeground: true }));
}

test.each([
  ['DELET', 0],
  ['Delete ', 1],
])('with %j typed, sends %i deletion requests', async (text, expectedCount) => {
  const { services } = await renderAccount({});
  await pressControl('Delete account');

  await typeText('Type DELETE to confirm', text);
  await pressControl('Delete account');

  expect(services.api.deleteAccount).toHaveBeenCalledTimes(expectedCount);
});

test('links to the subscription settings of the store', async () => {
  const { services } = await renderAccount();
  await pressControl('Delete account');

  await pressControl('Subscription settings', 'link');

  expect(services.systemLinks.openSubscriptionSettings).toHaveBeenCalled();
});

test('erases the records, recovery copies, photos and token on success', async () => {
  const { services } = await renderAccount({});
  await services.storage.setItem('records.7', 'Comets, unreadable');

  await confirmDeletion();

  expect(JSON.stringify(services.storage.items)).not.toMatch(/Comets|Aria|coach@/);
  expect(services.photos.fileNames).toEqual([]);
  expect(services.keychain.sessionToken).toBeNull();
});

test.each(['databaseUnavailable', 'unauthorized'])(
  'keeps the local data and shows an error after %s',
  async errorCode => {
    const { countTeams } = await renderAccount(buildErrorResult(errorCode));

    await confirmDeletion();

    expect(screen.getByText('Your account wasn’t deleted')).toBeOnTheScreen();
    expect(countTeams()).toBe(1);
  },
);

test('offers to finish erasing when the erase fails', async () => {
  const { services } = await renderAccount({});
  services.photos.deleteError = new Error('EIO');

  await confirmDeletion();

  expect(screen.getByRole('button', { name: 'Finish erasing' })).toBeOnTheScreen();
});

describe('after a lost response', () => {
  test.each([
    [['Finish erasing', 'Erase everything'], 0],
    [['Keep my teams'], 1],
  ])('and a 401, pressing %j leaves %i teams', async (buttonNames, expectedCount) => {
    const { services, countTeams } = await renderAccount(UNREACHABLE_RESULT);
    await confirmDeletion();
    await refreshWithResult(services, UNAUTHORIZED_RESULT);

    for (const buttonName of buttonNames) {
      await pressControl(buttonName);
    }

    expect(await findHeading(WELCOME_TITLE)).toBeOnTheScreen();
    expect(countTeams()).toBe(expectedCount);
  });

  test('offers to finish erasing when the retry gets a 401', async () => {
    const { services } = await renderAccount(UNREACHABLE_RESULT);
    await confirmDeletion();
    services.api.deleteAccount.mockResolvedValue(UNAUTHORIZED_RESULT);

    await pressControl('Delete account');

    expect(await findHeading('Your account was deleted.')).toBeOnTheScreen();
  });

  test('offers to finish erasing at launch if the app was killed during the request', async () => {
    const { store, services, stopApplication } = await startApplication(buildSignedInOptions());
    deferNextCall(services.api.deleteAccount);
    store.dispatch(deleteAccount());
    await flushPromises();
    stopApplication();
    const { api, keychain, storage } = services;
    api.getEntitlement.mockResolvedValue(UNAUTHORIZED_RESULT);

    await renderApp({ services: { api, keychain, storage } });

    expect(await findHeading('Your account was deleted.')).toBeOnTheScreen();
  });

  test('treats a 401 as an expired session once a request has succeeded', async () => {
    const { services } = await renderAccount(UNREACHABLE_RESULT);
    await confirmDeletion();
    await refreshWithResult(services, { data: buildEntitlement() });

    await refreshWithResult(services, UNAUTHORIZED_RESULT);

    expect(await findHeading('Welcome back.')).toBeOnTheScreen();
  });
});
