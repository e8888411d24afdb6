import { screen } from '@testing-library/react-native';

import {
  buildActiveGame,
  buildClip,
  buildEvent,
  buildFinishedGame,
  buildLineup,
  buildPlayer,
  buildTeam,
} from '../../../../test/builders';
import { FakeMusicLibrary } from '../../../../test/fakes/FakeMusicLibrary';
import { FakePhotos } from '../../../../test/fakes/FakePhotos';
import { pressControl, renderApp, typeText } from '../../../../test/renderApp';
import {
  LAPSED_ENTITLEMENT,
  chooseSong,
  listRecords,
  renderTeamDetail,
} from '../../../../test/rosterSupport';
import { selectClip } from '../../records/recordSelectors';

async function renderNewTeam(services) {
  const application = await renderApp({ data: {}, services });
  await pressControl('Add team');
  return application;
}

async function renderExistingTeam(options) {
  const application = await renderTeamDetail(options);
  await pressControl('Edit team');
  return application;
}

test('offers eight sports', async () => {
  await renderNewTeam();
  expect(screen.getAllByRole('radio')).toHaveLength(8);
});

test('Save opens Team Detail for the new team', async () => {
  const { store } = await renderNewTeam();
  await typeText('Team name', '  Eastside  Spikes ');
  await pressControl('Volleyball', 'radio');

  await pressControl('Save');

  expect(listRecords(store, 'teams')).toMatchObject([
    { name: 'Eastside Spikes', sport: 'volleyball' },
  ]);
  expect(screen.getByRole('heading', { name: 'Eastside Spikes' })).toBeOnTheScreen();
});

test.each([
  ['  ', 'Enter a team name.'],
  ['a'.repeat(41), 'Use 40 characters or fewer.'],
])('rejects the name %j', async (name, expectedMessage) => {
  const { store } = await renderNewTeam();
  await typeText('Team name', name);

  await pressControl('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listRecords(store, 'teams')).toEqual([]);
});

test('stores each team clip in its own field', async () => {
  const songs = ['Stomp', 'Rally'].map(title => ({
    libraryItemId: title,
    title,
    artist: 'Brass',
    durationSec: 180,
  }));
  const { store } = await renderNewTeam({ musicLibrary: new FakeMusicLibrary({ songs }) });
  await typeText('Team name', 'Comets');
  await pressControl('Pre-game: Choose a song');
  await chooseSong('Stomp');
  await pressControl('Between innings: Choose a song');
  await chooseSong('Rally');

  await pressControl('Save');

  const [{ preGameClipId, betweenClipId }] = listRecords(store, 'teams');
  expect(selectClip(store.getState(), preGameClipId).title).toBe('Stomp');
  expect(selectClip(store.getState(), betweenClipId).title).toBe('Rally');
});

test('Discard changes nothing', async () => {
  const teams = [buildTeam()];
  const { store } = await renderExistingTeam({ data: { teams } });
  await pressControl('Hockey', 'radio');

  await pressControl('Go back');
  await pressControl('Discard');

  expect(listRecords(store, 'teams')).toEqual(teams);
});

describe('changing the sport', () => {
  const data = {
    teams: [buildTeam({ sport: 'baseball' })],
    players: [
      buildPlayer({ position: 'SS' }),
      buildPlayer({ id: 'player-2', jersey: 2, position: 'DH' }),
    ],
  };

  test('warns of the positions that it clears', async () => {
    await renderExistingTeam({ data });
    await pressControl('Softball', 'radio');
    expect(screen.getByText(/clears the position of 1 player\./)).toBeOnTheScreen();
  });

  test('clears only the positions that the new sport lacks', async () => {
    const { store } = await renderExistingTeam({ data });
    await pressControl('Softball', 'radio');

    await pressControl('Save');

    expect(listRecords(store, 'players').map(player => player.position)).toEqual(['SS', null]);
  });
});

describe('Delete', () => {
  async function openConfirmation() {
    const application = await renderExistingTeam({
      data: {
        teams: [buildTeam({ preGameClipId: 'clip-2' })],
        players: [buildPlayer({ clipId: 'clip-1', photoPath: 'aria.jpg' })],
        clips: [buildClip(), buildClip({ id: 'clip-2' })],
        lineups: [buildLineup()],
        events: [buildEvent()],
        games: [buildFinishedGame()],
        activeGames: [buildActiveGame()],
      },
      services: { photos: new FakePhotos({ fileNames: ['aria.jpg'] }) },
    });
    await pressControl('Delete team');
    return application;
  }

  test('says what is deleted with the team', async () => {
    await openConfirmation();
    expect(
      screen.getByText(
        'This also deletes 1 player, 1 photo, 2 song clips, 1 lineup, 1 scheduled game, 1 past result and the game in progress. It can’t be undone.',
      ),
    ).toBeOnTheScreen();
  });

  test('removes every record and photo file of the team', async () => {
    const { store, services } = await openConfirmation();

    await pressControl('Delete');

    const collectionNames = ['teams', 'players', 'clips', 'lineups', 'events', 'games'];
    expect(collectionNames.flatMap(name => listRecords(store, name))).toEqual([]);
    expect(services.photos.fileNames).toEqual([]);
  });

  test('returns to Teams without a discard prompt', async () => {
    await renderExistingTeam({ data: { teams: [buildTeam()], players: [buildPlayer()] } });
    await typeText('Team name', 'Renamed');

    await pressControl('Delete team');
    await pressControl('Delete');

    expect(screen.getByText('Create your first team')).toBeOnTheScreen();
  });

  test('Cancel keeps the team', async () => {
    const { store } = await openConfirmation();
    await pressControl('Cancel');
    expect(listRecords(store, 'teams')).toHaveLength(1);
  });
});

describe('a read-only team', () => {
  const oldestTeam = buildTeam();
  const newerTeam = buildTeam({ id: 'team-2', createdAt: '2027-01-02T12:00:00.000Z' });
  const options = {
    teamId: newerTeam.id,
    data: { teams: [oldestTeam, newerTeam], entitlement: LAPSED_ENTITLEMENT },
  };

  test('has no form', async () => {
    await renderExistingTeam(options);
    expect(screen.getByText('Read-only for now')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Team name')).toBeNull();
  });

  test('can be deleted', async () => {
    const { store } = await renderExistingTeam(options);
    await pressControl('Delete team');
    await pressControl('Delete');
    expect(listRecords(store, 'teams')).toEqual([oldestTeam]);
  });
});
