import { buildStorageKey } from '../src/store/storageKeys';
import { FORMAT_VERSION, STORED_SLICES } from '../src/store/storedSlices';
import { buildEntitlement } from '../test/builders';

const RECORD_COLLECTION_NAMES = ['teams', 'players', 'clips', 'lineups', 'events', 'games'];

function indexRecords(records, field) {
  return Object.fromEntries(records.map(record => [record[field], record]));
}

/**
 * Writes `data` to `storage` in the stored format. `data` may have arrays of `teams`, `players`,
 * `clips`, `lineups`, `events`, `games` and `activeGames` (the last one is opened), and fields of
 * `entitlement`, `account` and `settings`. It defaults to an All-Star operator with no account.
 */
export async function seedStorage(storage, data) {
  const { activeGames = [] } = data;
  const statesBySliceName = {
    records: Object.fromEntries(
      RECORD_COLLECTION_NAMES.map(name => [name, indexRecords(data[name] ?? [], 'id')]),
    ),
    activeGames: {
      byTeamId: indexRecords(activeGames, 'teamId'),
      openedTeamId: activeGames.at(-1)?.teamId ?? null,
    },
    entitlement: buildEntitlement(data.entitlement),
    account: { status: 'local', ...data.account },
    settings: data.settings,
  };

  for (const [sliceName, { reducer }] of Object.entries(STORED_SLICES)) {
    const storedState = {
      ...reducer(undefined, { type: 'seed/initialize' }),
      ...statesBySliceName[sliceName],
      _persist: { version: FORMAT_VERSION, rehydrated: true },
    };
    await storage.setItem(buildStorageKey(sliceName, 0), JSON.stringify(storedState));
  }
}
