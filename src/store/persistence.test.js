import { buildActiveGame, buildRoster, buildTeam } from '../../test/builders';
import { FakeStorage } from '../../test/fakes/FakeStorage';
import { flushPromises } from '../../test/fakes/flushPromises';
import { startApplication } from '../../test/startApplication';
import { batterAdvanced } from '../features/game/activeGamesSlice';
import { endGame, startGame } from '../features/game/gameCommands';
import { selectActiveGames } from '../features/game/gameSelectors';
import { playerDeleted, teamDeleted } from '../features/records/recordsSlice';
import { eraseLocalData } from '../features/storage/eraseCommands';

const NEXT_BATTER = batterAdvanced({ teamId: 'team-1', step: 1 });
const DISK_FULL_ERROR = new Error('SQLITE_FULL');

const buildData = overrides => ({
  teams: [buildTeam()],
  players: buildRoster(['Aria', 'Mason']),
  activeGames: [buildActiveGame({ playerIds: ['player-1', 'player-2'], usScore: 5 })],
  ...overrides,
});

const listGames = state => [...selectActiveGames(state), ...Object.values(state.records.games)];

async function loadStateFrom(items) {
  const { store } = await startApplication({ services: { storage: new FakeStorage(items) } });
  return store.getState();
}

/** Dispatches `action`, and returns the state that a launch finds after each of its writes. */
async function loadStatesAfterEachWrite(action, data = buildData()) {
  const { store, services } = await startApplication({ data });
  const { storage } = services;
  const snapshots = [];
  ['setItem', 'removeItem'].forEach(methodName => {
    const callMethod = storage[methodName].bind(storage);
    storage[methodName] = async (...parameters) => {
      await callMethod(...parameters);
      snapshots.push({ ...storage.items });
    };
  });

  store.dispatch(action);
  await flushPromises();

  expect(snapshots.length).toBeGreaterThan(1);
  return Promise.all(snapshots.map(loadStateFrom));
}

afterEach(() => jest.useRealTimers());

test('stores a change while timers are frozen', async () => {
  jest.useFakeTimers();
  const { store, services } = await startApplication({ data: buildData() });
  store.dispatch(NEXT_BATTER);
  await flushPromises();
  expect(listGames(await loadStateFrom(services.storage.items))[0].currentIndex).toBe(1);
});

test('writes only the active games for a game action', async () => {
  const { store, services } = await startApplication({ data: buildData() });
  const setItem = jest.spyOn(services.storage, 'setItem');
  store.dispatch(NEXT_BATTER);
  await flushPromises();
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['activeGames.0']);
});

describe('with a full disk', () => {
  test('retries the write when the app returns to the foreground', async () => {
    const { store, services } = await startApplication({ data: buildData() });
    services.storage.writeError = DISK_FULL_ERROR;
    store.dispatch(NEXT_BATTER);
    await flushPromises();

    services.storage.writeError = null;
    services.appLifecycle.emitEvent({ isForeground: true });
    await flushPromises();

    expect(listGames(await loadStateFrom(services.storage.items))[0].currentIndex).toBe(1);
  });

  test('keeps the active game while its result cannot be stored', async () => {
    const { store, services } = await startApplication({ data: buildData() });
    const writeItem = services.storage.setItem.bind(services.storage);
    services.storage.setItem = (key, value) =>
      key === 'records.0' ? Promise.reject(DISK_FULL_ERROR) : writeItem(key, value);

    store.dispatch(endGame('team-1'));
    await flushPromises();

    const state = await loadStateFrom(services.storage.items);
    expect(listGames(state)).toMatchObject([{ state: 'active', usScore: 5 }]);
  });
});

describe('a kill between any two writes', () => {
  test('of End Game leaves the game stored exactly once', async () => {
    const states = await loadStatesAfterEachWrite(endGame('team-1'));
    states.forEach(state => expect(listGames(state)).toMatchObject([{ usScore: 5 }]));
  });

  test('of a team deletion leaves no game without a team', async () => {
    const states = await loadStatesAfterEachWrite(teamDeleted({ teamId: 'team-1' }));
    states.forEach(state => expect(listGames(state)).toEqual([]));
  });

  test('of a player deletion leaves no deleted player in the game', async () => {
    const states = await loadStatesAfterEachWrite(playerDeleted({ playerId: 'player-1' }));
    states.forEach(state => expect(listGames(state)[0].playerIds).toEqual(['player-2']));
  });

  test('of a trial start leaves the trial used', async () => {
    const states = await loadStatesAfterEachWrite(
      startGame({ teamId: 'team-1', lineupId: null, eventId: null, opponent: '', home: true }),
      buildData({ activeGames: [], entitlement: { tier: 'free' } }),
    );
    states.forEach(state => expect(state.entitlement.trialGameUsed).toBe(true));
  });

  test('of an erase leaves nothing after the next launch', async () => {
    const states = await loadStatesAfterEachWrite(eraseLocalData());
    states.forEach(state => expect([state.records.players, listGames(state)]).toEqual([{}, []]));
  });
});
