import { FakeMusicLibrary } from '../../../test/fakes/FakeMusicLibrary';
import { createSongCatalog } from './songCatalog';

function setUpCatalog(songCount) {
  const songs = Array.from({ length: songCount }, (_, index) => ({
    libraryItemId: String(index),
    artworkUrl: `artwork://${index}`,
  }));
  const musicLibrary = new FakeMusicLibrary({ songs });
  return { musicLibrary, catalog: createSongCatalog(musicLibrary) };
}

test.each([0, 500, 1201])('reads all pages of %i songs', async songCount => {
  const { catalog } = setUpCatalog(songCount);

  expect((await catalog.loadLibrary()).songs).toHaveLength(songCount);
});

test('lists a song once when two pages contain it', async () => {
  const { catalog, musicLibrary } = setUpCatalog(500);
  musicLibrary.songs.push(musicLibrary.songs[0]);

  expect((await catalog.loadLibrary()).songs).toHaveLength(500);
});

test('shares one read between callers', async () => {
  const { catalog } = setUpCatalog(3);

  const [first, second] = await Promise.all([catalog.loadLibrary(), catalog.loadLibrary()]);

  expect(second).toBe(first);
});

test('does not cache a failed read', async () => {
  const { catalog, musicLibrary } = setUpCatalog(3);
  musicLibrary.queryError = new Error('query failed');
  await expect(catalog.loadLibrary()).rejects.toThrow('query failed');

  musicLibrary.queryError = null;

  expect((await catalog.loadLibrary()).songs).toHaveLength(3);
});

test('does not keep a read that was invalidated before it finished', async () => {
  const { catalog } = setUpCatalog(3);
  const libraryPromise = catalog.loadLibrary();

  catalog.invalidateCache();
  await libraryPromise;

  expect(catalog.getLastLibrary()).toBeNull();
});

test('evicts the oldest artwork when the cache is full', async () => {
  const { catalog, musicLibrary } = setUpCatalog(201);

  await Promise.all(
    musicLibrary.songs.map(song => catalog.loadArtworkUrl(song.libraryItemId, 192)),
  );

  expect(catalog.getCachedArtworkUrl('0', 192)).toBeUndefined();
  expect(catalog.getCachedArtworkUrl('1', 192)).toBe('artwork://1');
});

test('treats unreadable artwork as absent', async () => {
  const { catalog, musicLibrary } = setUpCatalog(1);
  musicLibrary.queryError = new Error('decoding failed');

  expect(await catalog.loadArtworkUrl('0', 192)).toBeNull();
});
