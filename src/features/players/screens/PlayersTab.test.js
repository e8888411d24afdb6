import { screen } from '@testing-library/react-native';

import { buildClip, buildPlayer, buildRoster, buildTeam } from '../../../../test/builders';
import { FakeMusicLibrary } from '../../../../test/fakes/FakeMusicLibrary';
import { performAction, pressControl } from '../../../../test/renderApp';
import {
  LAPSED_ENTITLEMENT,
  chooseSong,
  listRecords,
  renderTeamDetail,
} from '../../../../test/rosterSupport';

const SONG = { libraryItemId: 'song-1', title: 'Thunder Alley', artist: 'Owls', durationSec: 204 };
const CLIP = buildClip({ ...SONG, startSec: 42, endSec: 57 });
const teams = [buildTeam()];

function renderRoster({ tier = 'allstar', hasClip = true, library = { songs: [SONG] } } = {}) {
  return renderTeamDetail({
    data: {
      teams,
      players: [buildPlayer({ announceEnabled: true, clipId: hasClip ? CLIP.id : null })],
      clips: hasClip ? [CLIP] : [],
      entitlement: { tier },
    },
    services: { musicLibrary: new FakeMusicLibrary(library) },
  });
}

test.each([
  ['Thunder Alley · 0:15', {}],
  ['Announcement only', { hasClip: false }],
  ['No song yet', { hasClip: false, tier: 'pro' }],
  ['Song missing', { library: { songs: [] } }],
  ['Music access is off', { library: { permission: 'denied' } }],
])('a row shows "%s"', async (expectedText, options) => {
  await renderRoster(options);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the avatar shows jersey 0', async () => {
  await renderTeamDetail({ data: { teams, players: [buildPlayer({ jersey: 0 })] } });
  expect(screen.getByText('0', { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('preview', () => {
  test('plays the announcement, then the clip, on the top tier', async () => {
    const { services } = await renderRoster();

    await pressControl('Preview Aria Delgado');
    expect(services.textToSpeech.getAudibleText()).toBe('Now batting, number 7, Aria Delgado');

    await performAction(() => services.textToSpeech.finishUtterance());
    await performAction(() => services.backgroundAudio.advanceTime(300));
    expect(services.audioPlayer.getAudibleTrack()).toMatchObject({ positionSec: 42 });
  });

  test('plays only the clip below the top tier', async () => {
    const { services } = await renderRoster({ tier: 'free' });

    await pressControl('Preview Aria Delgado');

    expect(services.textToSpeech.spokenTexts).toEqual([]);
    expect(services.audioPlayer.getAudibleTrack()).toMatchObject({ positionSec: 42 });
  });

  test.each([
    ['Stop preview', 'button'],
    ['Lineups', 'tab'],
    ['Edit team', 'button'],
    ['Go back', 'button'],
  ])('stops at a press of "%s"', async (name, role) => {
    const { services } = await renderRoster({ tier: 'pro' });
    await pressControl('Preview Aria Delgado');

    await pressControl(name, role);

    expect(services.audioPlayer.getAudibleTrack()).toBeNull();
  });
});

describe('giving a player a song', () => {
  test('takes 5 presses through the editor', async () => {
    await renderRoster({ hasClip: false });

    await pressControl(/^Aria Delgado,/);
    await pressControl('Walk-up song: Choose a song');
    await chooseSong('Thunder Alley');
    await pressControl('Save');

    expect(screen.getByText('Thunder Alley · 0:15')).toBeOnTheScreen();
  });

  test('takes 3 presses from a row with nothing to play', async () => {
    await renderRoster({ hasClip: false, tier: 'free' });

    await pressControl('Choose a song for Aria Delgado');
    await chooseSong('Thunder Alley');

    expect(screen.getByText('Thunder Alley · 0:15')).toBeOnTheScreen();
  });
});

test('a read-only player is labeled so and has no preview', async () => {
  const fourthPlayer = buildPlayer({ id: 'player-4', sortOrder: 3, clipId: CLIP.id });
  const players = [...buildRoster(['Kai', 'Mason', 'Zoë']), fourthPlayer];
  await renderTeamDetail({
    data: { teams, players, clips: [CLIP], entitlement: LAPSED_ENTITLEMENT },
  });

  expect(screen.getByRole('button', { name: /Read-only$/ })).toHaveTextContent(/Aria Delgado/);
  expect(screen.queryByRole('button', { name: 'Preview Aria Delgado' })).toBeNull();
});

test('"Turn on" enables the announcer for the roster and changes nothing else', async () => {
  const players = [buildPlayer({ clipId: CLIP.id }), buildPlayer({ id: 'player-2', jersey: 2 })];
  const { store } = await renderTeamDetail({ data: { teams, players, clips: [CLIP] } });

  await pressControl('Turn on');

  expect(listRecords(store, 'players')).toEqual(
    players.map(player => ({ ...player, announceEnabled: true })),
  );
  expect(listRecords(store, 'clips')).toEqual([CLIP]);
});
