import { fireEvent, screen } from '@testing-library/react-native';

import { generateSongRows } from '../../../../dev/generateSongRows';
import { buildClip, buildPlayer, buildTeam } from '../../../../test/builders';
import { FakeMusicLibrary } from '../../../../test/fakes/FakeMusicLibrary';
import { performAction, pressControl, typeText } from '../../../../test/renderApp';
import { listSongTitles, PICKER_SONGS, renderSongPicker } from '../../../../test/renderSongPicker';
import { selectPlayback } from '../../playback/playbackSlice';
import * as songSearch from '../songSearch';

const SEARCH_FIELD = 'Search your music';

function renderWithFirstSongTags(tags) {
  const [firstSong, ...otherSongs] = PICKER_SONGS;
  return renderSongPicker({ songs: [{ ...firstSong, ...tags }, ...otherSongs] });
}

describe('a song row', () => {
  test('gives the title, explicit flag, artist and whole-second duration', async () => {
    await renderWithFirstSongTags({ isExplicit: true, durationSec: 204.7 });

    expect(screen.getByLabelText('Thunder Alley, explicit, The Night Owls, 3:24')).toBeVisible();
  });

  test('loads its artwork from the library', async () => {
    await renderWithFirstSongTags({ artworkUrl: 'artwork://1' });

    const image = await screen.findByTestId('library-artwork', { includeHiddenElements: true });
    expect(image).toHaveProp('source', { uri: 'artwork://1' });
  });

  test('opens the trimmer', async () => {
    await renderSongPicker();

    await pressControl(/^Bombazo,/);

    expect(screen.getByRole('button', { name: 'Use this clip' })).toBeOnTheScreen();
  });

  test.each([
    ['cloud', /only in the cloud/],
    ['protected', /subscription can’t play in other apps.*Buy a song/],
  ])('explains a %s song instead of opening it', async (unplayableReason, expectedMessage) => {
    await renderWithFirstSongTags({ unplayableReason });

    await pressControl(/Download in your music app first/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText('Use this clip', { includeHiddenElements: true })).toBeNull();
  });
});

describe('the usage note', () => {
  function renderWithSongUsers(players) {
    const clips = players.map(player => buildClip({ id: `clip-${player.id}` }));
    const records = players.map(player => buildPlayer({ clipId: `clip-${player.id}`, ...player }));
    const teams = [buildTeam(), buildTeam({ id: 'team-2' })];
    return renderSongPicker({ data: { teams, players: records, clips } });
  }

  test.each([
    ['#0 uses this', [{ id: 'player-2', jersey: 0 }]],
    ['Sam uses this', [{ id: 'player-2', jersey: null, firstName: 'Sam' }]],
    ['2 players use this', [{ id: 'player-2' }, { id: 'player-3', jersey: 3 }]],
  ])('reads %j', async (expectedNote, players) => {
    await renderWithSongUsers(players);

    expect(screen.getByText(expectedNote)).toBeVisible();
  });

  test('ignores the edited player and other teams', async () => {
    await renderWithSongUsers([{ id: 'player-1' }, { id: 'player-2', teamId: 'team-2' }]);

    expect(screen.getByLabelText('Thunder Alley, The Night Owls, 3:24')).toBeVisible();
  });
});

describe('a preview', () => {
  test('moves to the song that was pressed last', async () => {
    const { store } = await renderSongPicker();

    await pressControl('Preview Big Swing');
    await pressControl('Preview Bombazo');

    expect(selectPlayback(store.getState())).toMatchObject({
      mode: 'playingClip',
      previewId: 'song-3',
    });
  });

  test.each(['Stop Bombazo', 'Stop preview', 'Choose Bombazo'])('ends on %j', async buttonName => {
    const { store } = await renderSongPicker();
    await pressControl('Preview Bombazo');

    await pressControl(buttonName);

    expect(selectPlayback(store.getState()).mode).toBe('idle');
  });
});

describe('drill-down', () => {
  const playlists = [{ playlistId: '1', name: 'Game Day', libraryItemIds: ['song-3', 'song-2'] }];

  test.each([
    ['Albums', 'After Dark, The Night Owls', ['Thunder Alley', 'Big Swing']],
    ['Artists', 'Los Cañones, 1 song', ['Bombazo']],
    ['Playlists', 'Game Day, 2 songs', ['Bombazo', 'Big Swing']],
  ])('from %s lists the songs of %j', async (tabName, rowName, expectedTitles) => {
    await renderSongPicker({ playlists });

    await pressControl(tabName, 'tab');
    await pressControl(rowName);

    expect(listSongTitles()).toEqual(expectedTitles);
  });

  test('keeps the tab and the query after returning from the trimmer', async () => {
    await renderSongPicker();
    await pressControl('Artists', 'tab');
    await typeText(SEARCH_FIELD, 'los');
    await pressControl('Los Cañones, 1 song');
    await pressControl(/^Bombazo,/);

    await pressControl('Go back');
    await pressControl('Go back');

    expect(screen.getByRole('tab', { name: 'Artists' })).toBeSelected();
    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('los');
  });

  test('reports an album that is removed while it is open', async () => {
    const { services } = await renderSongPicker();
    await pressControl('Albums', 'tab');
    await pressControl('Caliente, Los Cañones');

    await performAction(() => services.musicLibrary.setSongs([PICKER_SONGS[0]]));

    expect(screen.getByText('No longer on this phone')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('filters the songs', async () => {
    await renderSongPicker();

    await typeText(SEARCH_FIELD, ' CANONES ');

    expect(listSongTitles()).toEqual(['Bombazo']);
  });

  test('restores all songs when it is cleared', async () => {
    await renderSongPicker();
    await typeText(SEARCH_FIELD, 'polka');
    expect(screen.getByText('No songs found')).toBeVisible();

    await pressControl('Clear search');

    expect(listSongTitles()).toEqual(['Big Swing', 'Bombazo', 'Thunder Alley']);
  });

  test('offers matching songs when the current tab has no result', async () => {
    await renderSongPicker();
    await pressControl('Artists', 'tab');
    await typeText(SEARCH_FIELD, 'thunder');

    await pressControl('Show 1 song');

    expect(listSongTitles()).toEqual(['Thunder Alley']);
  });
});

describe('a large library', () => {
  const songs = generateSongRows(2000);

  test('shows rows while later pages are pending', async () => {
    const musicLibrary = new FakeMusicLibrary({ songs });
    const listItems = musicLibrary.listItems.bind(musicLibrary);
    musicLibrary.listItems = (kind, query) =>
      query.offset === 0 ? listItems(kind, query) : new Promise(() => {});

    await renderSongPicker({ musicLibrary });

    expect(listSongTitles()).not.toHaveLength(0);
  });

  test('builds the search index only when search is used', async () => {
    const buildSearchIndex = jest.spyOn(songSearch, 'buildSearchIndex');
    await renderSongPicker({ songs });
    expect(buildSearchIndex).not.toHaveBeenCalled();

    await typeText(SEARCH_FIELD, 't');
    await typeText(SEARCH_FIELD, 'th');

    expect(buildSearchIndex).toHaveBeenCalledTimes(1);
  });

  test('has an A–Z index that a screen reader can adjust', async () => {
    await renderSongPicker({ songs });
    const index = screen.getByRole('adjustable', { name: 'Jump to letter' });

    await performAction(() =>
      fireEvent(index, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );

    expect(index).toHaveAccessibilityValue({ text: 'B' });
  });
});
