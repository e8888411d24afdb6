import { seedStorage } from '../../../dev/seedStorage';
import { buildTeam } from '../../../test/builders';
import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { flushPromises } from '../../../test/fakes/flushPromises';
import storeVersion1 from '../../../test/fixtures/storeVersion1.json';
import { loadStore } from '../../../test/loadStore';
import { startApplication } from '../../../test/startApplication';
import { selectStorageStatus } from '../../store/storageStatusSlice';
import { FORMAT_VERSION, STORED_SLICES } from '../../store/storedSlices';
import { selectTeams } from '../records/recordSelectors';
import { teamSaved } from '../records/recordsSlice';
import { loadStoredState } from './loadCommands';

const getLoadStatus = store => selectStorageStatus(store.getState()).loadStatus;
const getTeamNames = store => selectTeams(store.getState()).map(team => team.name);
const launchOnStorage = storage => startApplication({ services: { storage } });

async function createSeededStorage() {
  const storage = new FakeStorage();
  await seedStorage(storage, { teams: [buildTeam()] });
  return storage;
}

function editRecords(storage, fields) {
  storage.items['records.0'] = JSON.stringify({
    ...JSON.parse(storage.items['records.0']),
    ...fields,
  });
}

function registerMigration(storage, migrateRecords) {
  editRecords(storage, { _persist: { version: FORMAT_VERSION - 1 } });
  jest.replaceProperty(STORED_SLICES.records, 'migrations', { [FORMAT_VERSION]: migrateRecords });
}

const READ_FAILURES = {
  'a read error': storage => {
    storage.readError = new Error('SQLITE_IOERR');
  },
  'corrupt JSON': storage => {
    storage.items['records.0'] = storage.items['records.0'].slice(0, 40);
  },
  'an invalid record': storage => editRecords(storage, { players: { 'player-1': { id: 7 } } }),
  'a failed migration': storage =>
    registerMigration(storage, () => {
      throw new Error('migration failed');
    }),
};

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('opens every record of a format version 1 store', async () => {
  jest.useFakeTimers({ now: new Date('2027-04-17T16:00:00.000Z') });
  const items = Object.entries(storeVersion1).map(([key, state]) => [key, JSON.stringify(state)]);

  const { store } = await loadStore(new FakeStorage(Object.fromEntries(items)));

  Object.keys(STORED_SLICES).forEach(sliceName => {
    expect(store.getState()[sliceName]).toEqual(storeVersion1[`${sliceName}.0`]);
  });
});

test('waits for a slow read without a timeout', async () => {
  jest.useFakeTimers();
  const storage = await createSeededStorage();
  const readItem = storage.getItem.bind(storage);
  storage.getItem = key => new Promise(resolve => setTimeout(() => resolve(readItem(key)), 60_000));

  const { store } = await launchOnStorage(storage);
  await jest.advanceTimersByTimeAsync(180_000);

  expect(getTeamNames(store)).toEqual(['Comets']);
});

test('applies the migrations of an older format version', async () => {
  const storage = await createSeededStorage();
  registerMigration(storage, state => ({
    ...state,
    teams: { 'team-1': buildTeam({ name: 'New' }) },
  }));
  const { store } = await launchOnStorage(storage);
  expect(getTeamNames(store)).toEqual(['New']);
});

describe.each(Object.entries(READ_FAILURES))('after %s', (description, injectFailure) => {
  async function launchWithFailure() {
    const storage = await createSeededStorage();
    injectFailure(storage);
    const originalItems = { ...storage.items };
    return { storage, originalItems, ...(await launchOnStorage(storage)) };
  }

  test('reports the store as unreadable', async () => {
    const { store } = await launchWithFailure();
    expect(getLoadStatus(store)).toBe('unreadable');
  });

  test('blocks writes', async () => {
    const { store, storage, originalItems } = await launchWithFailure();
    store.dispatch(teamSaved({ team: buildTeam({ name: 'Otters' }) }));
    await flushPromises();
    expect(storage.items).toEqual(originalItems);
  });

  test('keeps the unreadable value when starting empty', async () => {
    const { store, storage, originalItems } = await launchWithFailure();
    await store.dispatch(loadStoredState({ skipUnreadable: true }));
    store.dispatch(teamSaved({ team: buildTeam({ name: 'Otters' }) }));
    await flushPromises();
    expect(storage.items['records.0']).toBe(originalItems['records.0']);
  });
});

test('opens the teams that were created after starting empty', async () => {
  const storage = await createSeededStorage();
  READ_FAILURES['corrupt JSON'](storage);
  const { store } = await launchOnStorage(storage);
  await store.dispatch(loadStoredState({ skipUnreadable: true }));
  store.dispatch(teamSaved({ team: buildTeam({ name: 'Otters' }) }));
  await flushPromises();

  const { store: restartedStore } = await launchOnStorage(storage);

  expect(getTeamNames(restartedStore)).toEqual(['Otters']);
});

test('keeps the teams when only another slice is unreadable', async () => {
  const storage = await createSeededStorage();
  storage.items['activeGames.0'] = '{';
  const { store } = await launchOnStorage(storage);
  await store.dispatch(loadStoredState({ skipUnreadable: true }));
  expect(getTeamNames(store)).toEqual(['Comets']);
});

test('never writes to a store of a newer format version', async () => {
  const storage = await createSeededStorage();
  editRecords(storage, { _persist: { version: FORMAT_VERSION + 1 } });
  const originalItems = { ...storage.items };

  const { store } = await launchOnStorage(storage);
  await store.dispatch(loadStoredState({ skipUnreadable: true }));

  expect(getLoadStatus(store)).toBe('newerVersion');
  expect(storage.items).toEqual(originalItems);
});
