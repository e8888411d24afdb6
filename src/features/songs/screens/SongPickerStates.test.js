import { screen } from '@testing-library/react-native';

import { FakeMusicLibrary } from '../../../../test/fakes/FakeMusicLibrary';
import { performAction, pressControl } from '../../../../test/renderApp';
import { listSongTitles, PICKER_SONGS, renderSongPicker } from '../../../../test/renderSongPicker';

describe('permission', () => {
  test('is requested only after the explainer', async () => {
    const { services } = await renderSongPicker({ permission: 'notAsked' });
    expect(services.musicLibrary.permission).toBe('notAsked');

    await pressControl('Continue');

    expect(listSongTitles()).toHaveLength(PICKER_SONGS.length);
  });

  test('that is refused at the prompt leads to Open Settings', async () => {
    const { services } = await renderSongPicker({ permission: 'notAsked' });
    services.musicLibrary.promptResult = 'denied';

    await pressControl('Continue');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  test('that is granted in Settings applies on return', async () => {
    const { services } = await renderSongPicker({ permission: 'denied' });

    services.musicLibrary.permission = 'granted';
    await performAction(() => services.appLifecycle.emitEvent({ isForeground: true }));

    expect(listSongTitles()).toHaveLength(PICKER_SONGS.length);
  });

  test('that is restricted names the cause', async () => {
    await renderSongPicker({ permission: 'restricted' });

    expect(screen.getByText(/Screen Time/)).toBeVisible();
  });
});

test('shows a loading state until the first page arrives', async () => {
  const musicLibrary = new FakeMusicLibrary();
  musicLibrary.listItems = () => new Promise(() => {});

  await renderSongPicker({ musicLibrary });

  expect(screen.getByRole('progressbar', { name: 'Loading your music' })).toBeVisible();
});

test('retries a failed load', async () => {
  const musicLibrary = new FakeMusicLibrary({ songs: PICKER_SONGS });
  musicLibrary.queryError = new Error('query failed');
  await renderSongPicker({ musicLibrary });

  musicLibrary.queryError = null;
  await pressControl('Try again');

  expect(listSongTitles()).toHaveLength(PICKER_SONGS.length);
});

describe('with no usable song', () => {
  const cloudSongs = [{ ...PICKER_SONGS[0], unplayableReason: 'cloud' }];

  test.each([
    ['No songs on this phone', []],
    ['No playable songs', cloudSongs],
  ])('%j explains how to get one', async (expectedTitle, songs) => {
    await renderSongPicker({ songs });

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.getByText(/Buy a song/)).toBeVisible();
  });

  test('the unplayable songs can still be listed', async () => {
    await renderSongPicker({ songs: cloudSongs });

    await pressControl('See my songs');

    expect(screen.getByText('Download in your music app first')).toBeVisible();
  });

  test('a song appears when its download finishes', async () => {
    const { services } = await renderSongPicker({ songs: cloudSongs });

    await performAction(() => services.musicLibrary.setSongs([PICKER_SONGS[0]]));

    expect(listSongTitles()).toEqual(['Thunder Alley']);
  });
});

test('leads from an empty Playlists tab to the songs', async () => {
  await renderSongPicker();
  await pressControl('Playlists', 'tab');

  await pressControl('Browse songs');

  expect(screen.getByRole('tab', { name: 'Songs' })).toBeSelected();
});
