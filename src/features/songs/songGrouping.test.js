import { groupAlbums, groupArtists, groupPlaylists } from './songGrouping';
import { interpretSongRows } from './songTags';

/** Each song's libraryItemId is its index. */
function buildSongs(sharedTags, rows) {
  return interpretSongRows(
    rows.map((row, index) => ({ libraryItemId: String(index), ...sharedTags, ...row })),
  );
}

const listSongIds = collection => collection.songs.map(song => song.libraryItemId);
const listAlbumArtists = songs => groupAlbums(songs).map(album => album.artist);

describe('groupAlbums', () => {
  const threeArtistRows = [
    { artist: 'Queen', trackNumber: 1 },
    { artist: 'ABBA', trackNumber: 2 },
    { artist: 'Blur', trackNumber: 3 },
  ];

  test('separates albums that have one title and different artists', () => {
    const rows = threeArtistRows.map(row => ({ ...row, albumId: row.artist }));
    const songs = buildSongs({ album: 'Greatest Hits' }, rows);

    expect(listAlbumArtists(songs)).toEqual(['Queen', 'ABBA', 'Blur']);
  });

  test('separates them when one download directory gives them the same albumId', () => {
    const rows = threeArtistRows.map(row => ({ ...row, trackNumber: 1 }));
    const songs = buildSongs({ album: 'Greatest Hits', albumId: 'downloads' }, rows);

    expect(listAlbumArtists(songs)).toEqual(['Queen', 'ABBA', 'Blur']);
  });

  test.each([
    ['the compilation flag', { isCompilation: true }],
    ['an album artist', { albumArtist: 'Various Artists' }],
  ])('keeps a compilation together by %s', (description, tags) => {
    const songs = buildSongs({ album: 'Jams', ...tags }, [{ artist: 'Queen' }, { artist: 'ABBA' }]);

    expect(listAlbumArtists(songs)).toEqual(['Various Artists']);
  });

  test('keeps an untagged compilation together by its complete track list', () => {
    const songs = buildSongs({ album: 'Jams', albumId: 'jams' }, threeArtistRows);

    expect(listAlbumArtists(songs)).toEqual(['Various Artists']);
  });

  test('keeps a song with a featured artist in its album', () => {
    const songs = buildSongs({ album: 'B’Day' }, [
      { artist: 'Beyoncé feat. JAY-Z' },
      { artist: 'Beyoncé' },
    ]);

    expect(listAlbumArtists(songs)).toEqual(['Beyoncé']);
  });

  test('orders songs by disc, then by track, with unnumbered songs last', () => {
    const songs = buildSongs({ album: 'Live' }, [
      {},
      { discNumber: 2, trackNumber: 1 },
      { discNumber: 1, trackNumber: 10 },
      { trackNumber: 2 },
    ]);

    expect(groupAlbums(songs).map(listSongIds)).toEqual([['3', '2', '1', '0']]);
  });
});

describe('groupArtists', () => {
  const countArtists = names => groupArtists(names.map(artist => ({ artist }))).length;

  test.each([
    ['Beyoncé', 'BEYONCE'],
    ['The Beatles', 'Beatles'],
    ['Hall & Oates', 'Hall and Oates'],
    ['Usher', 'Usher (ft. Lil Jon)'],
  ])('merges %j and %j', (firstName, secondName) => {
    expect(countArtists([firstName, secondName])).toBe(1);
  });

  test.each([
    ['!!!', '+/-'],
    ['Little Feat', 'Little'],
  ])('separates %j and %j', (firstName, secondName) => {
    expect(countArtists([firstName, secondName])).toBe(2);
  });
});

describe('groupPlaylists', () => {
  const songs = buildSongs({}, [{}, {}, {}]);
  const groupSongIds = libraryItemIds =>
    groupPlaylists(songs, [{ playlistId: '1', name: 'Mix', libraryItemIds }]).map(listSongIds);

  test('keeps the order of the playlist', () => {
    expect(groupSongIds(['2', '0', '1'])).toEqual([['2', '0', '1']]);
  });

  test('omits repeated and deleted songs', () => {
    expect(groupSongIds(['1', 'deleted', '1'])).toEqual([['1']]);
  });

  test('omits a playlist that has no songs', () => {
    expect(groupSongIds(['deleted'])).toEqual([]);
  });
});
