import { buildClip, buildPlayer, buildRoster, buildTeam } from '../../../test/builders';
import {
  LAPSED_ENTITLEMENT,
  buildValidPlayerDraft,
  listRecords,
} from '../../../test/rosterSupport';
import { startApplication } from '../../../test/startApplication';
import { selectTeamPlayers } from '../records/recordSelectors';
import { clipRelinked } from '../records/recordsSlice';
import {
  deletePlayer,
  enableTeamAnnouncements,
  savePlayer,
  savePlayerClip,
} from './playerCommands';

const FOUR_PLAYERS = buildRoster(['Aria', 'Mason', 'Zoë', 'Kai']);

async function startStore(data) {
  const { store } = await startApplication({ data: { teams: [buildTeam()], ...data } });
  return store;
}

const saveDraft = (store, playerId, overrides) =>
  store.dispatch(
    savePlayer({ teamId: 'team-1', playerId, draft: buildValidPlayerDraft(overrides) }),
  );

const listFirstNames = store =>
  selectTeamPlayers(store.getState(), 'team-1').map(player => player.firstName);

test('stores only the fields of a Player, with null for blank text', async () => {
  const store = await startStore();

  saveDraft(store, undefined, { birthdate: '2017-05-01' });

  expect(listRecords(store, 'players')).toEqual([
    buildPlayer({
      id: expect.any(String),
      firstName: 'Noor',
      lastName: null,
      jersey: null,
      announceEnabled: true,
    }),
  ]);
});

test('appends a new player after earlier deletions', async () => {
  const store = await startStore({ players: FOUR_PLAYERS });
  store.dispatch(deletePlayer('player-1'));
  store.dispatch(deletePlayer('player-2'));

  saveDraft(store);

  expect(listFirstNames(store)).toEqual(['Zoë', 'Kai', 'Noor']);
});

test('keeps the libraryItemId of a clip that was relinked after the draft was made', async () => {
  const clip = buildClip();
  const store = await startStore({ players: [buildPlayer({ clipId: clip.id })], clips: [clip] });
  store.dispatch(clipRelinked({ clipId: clip.id, libraryItemId: 'song-2' }));

  saveDraft(store, 'player-1', { clip });

  expect(listRecords(store, 'clips')).toEqual([{ ...clip, libraryItemId: 'song-2' }]);
});

test('refuses a fourth player on the free tier', async () => {
  const store = await startStore({
    players: FOUR_PLAYERS.slice(0, 3),
    entitlement: { tier: 'free' },
  });

  expect(saveDraft(store)).toEqual({ restriction: 'playerLimit' });
  expect(listFirstNames(store)).toHaveLength(3);
});

describe('after a lapse', () => {
  const startLapsedStore = () =>
    startStore({ players: FOUR_PLAYERS, entitlement: LAPSED_ENTITLEMENT });

  test('saves the third player', async () => {
    const store = await startLapsedStore();
    saveDraft(store, 'player-3');
    expect(listFirstNames(store)).toEqual(['Aria', 'Mason', 'Noor', 'Kai']);
  });

  test('refuses to save the fourth player', async () => {
    const store = await startLapsedStore();
    expect(saveDraft(store, 'player-4')).toEqual({ restriction: 'readOnlyPlayer' });
    expect(listRecords(store, 'players')).toEqual(FOUR_PLAYERS);
  });

  test('refuses a clip for the fourth player', async () => {
    const store = await startLapsedStore();
    store.dispatch(savePlayerClip('player-4', buildClip()));
    expect(listRecords(store, 'clips')).toEqual([]);
  });
});

describe('without the announcer', () => {
  const entitlement = { tier: 'pro' };

  test('stores a new player with the announcer off', async () => {
    const store = await startStore({ entitlement });

    saveDraft(store, undefined, { announceEnabled: true, pronunciation: 'NOOR' });

    expect(listRecords(store, 'players')).toMatchObject([
      { announceEnabled: false, pronunciation: null },
    ]);
  });

  test("keeps an existing player's announcer fields", async () => {
    const announcerFields = { announceEnabled: true, pronunciation: 'Ah-REE-ah' };
    const store = await startStore({ entitlement, players: [buildPlayer(announcerFields)] });

    saveDraft(store, 'player-1', { announceEnabled: false, pronunciation: '' });

    expect(listRecords(store, 'players')).toMatchObject([announcerFields]);
  });

  test('refuses enableTeamAnnouncements', async () => {
    const store = await startStore({ entitlement, players: FOUR_PLAYERS });

    expect(store.dispatch(enableTeamAnnouncements('team-1'))).toEqual({ restriction: 'announcer' });
    expect(listRecords(store, 'players')).toEqual(FOUR_PLAYERS);
  });
});
