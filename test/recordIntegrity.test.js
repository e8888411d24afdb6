import fc from 'fast-check';

import { selectActiveGames } from '../src/features/game/gameSelectors';
import { SPORTS } from '../src/features/sports/sports';
import {
  buildActiveGame,
  buildEvent,
  buildFinishedGame,
  buildLineup,
  buildRoster,
  buildTeam,
} from './builders';
import { flushPromises } from './fakes/flushPromises';
import { RECORD_OPERATIONS } from './recordOperations';
import { listRecords } from './rosterSupport';
import { startApplication } from './startApplication';

const SEED = 20270110;
const GAME_REFERENCES = { lineupId: 'lineup-1', eventId: 'event-1' };
const INITIAL_DATA = {
  teams: [buildTeam(), buildTeam({ id: 'team-2' }), buildTeam({ id: 'team-3' })],
  players: buildRoster(['Aria', 'Mason', 'Zoë']),
  lineups: [buildLineup()],
  events: [buildEvent()],
  games: [buildFinishedGame(GAME_REFERENCES)],
  activeGames: [buildActiveGame(GAME_REFERENCES)],
};

/** The records that refer to a deleted record, or to a record of another team. */
function findRecordsWithDanglingIds(store) {
  const { teams, players, lineups, events } = store.getState().records;
  const teamRecords = [
    ...['players', 'lineups', 'events', 'games'].flatMap(name => listRecords(store, name)),
    ...selectActiveGames(store.getState()),
  ];
  return teamRecords.filter(({ teamId, lineupId, eventId, playerIds = [] }) => {
    const isDangling = (collection, id) => Boolean(id) && collection[id]?.teamId !== teamId;
    return (
      !(teamId in teams) ||
      isDangling(lineups, lineupId) ||
      isDangling(events, eventId) ||
      playerIds.some(playerId => isDangling(players, playerId))
    );
  });
}

function findPlayersWithUnknownPositions(store) {
  const { teams } = store.getState().records;
  return listRecords(store, 'players').filter(
    ({ teamId, position }) =>
      position !== null && !(position in SPORTS[teams[teamId].sport].positions),
  );
}

const listFieldValues = (store, collectionName, field) =>
  listRecords(store, collectionName)
    .map(record => record[field])
    .filter(Boolean);

function expectIntegrity({ store, services }) {
  expect(findRecordsWithDanglingIds(store)).toEqual([]);
  expect(findPlayersWithUnknownPositions(store)).toEqual([]);
  expect(listFieldValues(store, 'lineups', 'playerIds')).not.toContainEqual([]);

  // Equal sorted lists mean that each clip and each file exists and has exactly one owner.
  const ownedClipIds = [
    ...listFieldValues(store, 'teams', 'preGameClipId'),
    ...listFieldValues(store, 'teams', 'betweenClipId'),
    ...listFieldValues(store, 'players', 'clipId'),
  ];
  const ownedFileNames = listFieldValues(store, 'players', 'photoPath');
  expect(listFieldValues(store, 'clips', 'id').sort()).toEqual(ownedClipIds.sort());
  expect([...services.photos.fileNames].sort()).toEqual(ownedFileNames.sort());
}

async function runOperations(operationNames, generateValue) {
  const application = await startApplication({ data: INITIAL_DATA });
  const { store, services } = application;
  const chooseItem = items => items[generateValue(fc.nat, items.length - 1)];

  for (const name of operationNames) {
    const context = { state: store.getState(), photos: services.photos, chooseItem };
    const action = await RECORD_OPERATIONS[name](context);
    if (action) {
      store.dispatch(action);
      await flushPromises();
      expectIntegrity(application);
    }
  }
}

test('random operations leave no dangling ID and no orphaned clip or photo', async () => {
  const operationNames = fc.array(fc.constantFrom(...Object.keys(RECORD_OPERATIONS)), {
    maxLength: 60,
    size: 'max',
  });
  await fc.assert(fc.asyncProperty(operationNames, fc.gen(), runOperations), {
    seed: SEED,
    numRuns: 100,
  });
});
