import { screen } from '@testing-library/react-native';

import { buildClip, buildPlayer, buildTeam } from '../../../../test/builders';
import { FakeMusicLibrary } from '../../../../test/fakes/FakeMusicLibrary';
import { performAction, pressControl, typeText } from '../../../../test/renderApp';
import { chooseSong, listRecords, renderPlayerEditor } from '../../../../test/rosterSupport';

const SAVED_SONG = {
  libraryItemId: 'song-1',
  title: 'Thunder Alley',
  artist: 'Owls',
  durationSec: 204,
};
const OTHER_SONG = {
  libraryItemId: 'song-2',
  title: 'Big Swing',
  artist: 'Brass',
  durationSec: 180,
};
const SAVED_CLIP = buildClip(SAVED_SONG);

function renderEditor(songs = [SAVED_SONG, OTHER_SONG]) {
  return renderPlayerEditor({
    playerId: 'player-1',
    data: {
      teams: [buildTeam()],
      players: [buildPlayer({ clipId: SAVED_CLIP.id })],
      clips: [SAVED_CLIP],
    },
    services: { musicLibrary: new FakeMusicLibrary({ songs }) },
  });
}

async function replaceSong() {
  await pressControl('Remove song: Walk-up song');
  await pressControl('Walk-up song: Choose a song');
  await chooseSong('Big Swing');
}

test('opens the trimmer for a clip that can play', async () => {
  await renderEditor();
  await pressControl(/^Walk-up song: Thunder Alley/);
  expect(screen.getByRole('button', { name: 'Use this clip' })).toBeOnTheScreen();
});

test('opens the picker for a missing song', async () => {
  await renderEditor([OTHER_SONG]);
  await pressControl(/^Walk-up song: Thunder Alley, Song missing/);
  expect(await screen.findByRole('button', { name: /^Big Swing,/ })).toBeOnTheScreen();
});

test('keeps typed text through the picker and the trimmer', async () => {
  await renderEditor();
  await typeText('First name', 'Ariana');

  await replaceSong();

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Ariana');
});

test('Save replaces the clip', async () => {
  const { store } = await renderEditor();
  await replaceSong();

  await pressControl('Save');

  expect(listRecords(store, 'clips')).toMatchObject([OTHER_SONG]);
});

test('Save stores the new times of a trimmed clip', async () => {
  const { store } = await renderEditor();
  await pressControl(/^Walk-up song: Thunder Alley/);
  await typeText('Clip length', '20');
  await pressControl('Use this clip');

  await pressControl('Save');

  expect(listRecords(store, 'clips')).toMatchObject([{ startSec: 42, endSec: 62 }]);
});

test('Discard keeps the saved clip', async () => {
  const { store } = await renderEditor();
  await replaceSong();

  await pressControl('Go back');
  await pressControl('Discard');

  expect(listRecords(store, 'clips')).toEqual([SAVED_CLIP]);
});

test('Save deletes a removed clip', async () => {
  const { store } = await renderEditor();
  await pressControl('Remove song: Walk-up song');

  await pressControl('Save');

  expect(listRecords(store, 'clips')).toEqual([]);
});

test('a relink while the editor is open is not an unsaved change', async () => {
  const { services } = await renderEditor();
  await performAction(() =>
    services.musicLibrary.setSongs([{ ...SAVED_SONG, libraryItemId: 'song-3' }]),
  );

  await pressControl('Go back');

  expect(screen.getByRole('button', { name: 'Start Game' })).toBeOnTheScreen();
});
