import NativeMusicLibrary from '../../specs/NativeMusicLibrary';
import { createMusicLibrary } from './musicLibrary';

jest.mock('../../specs/NativeMusicLibrary', () => ({
  listSongs: jest.fn(),
  listPlaylists: jest.fn(),
  resolveItem: jest.fn(),
  getArtworkUrl: jest.fn(),
  onLibraryChange: jest.fn(),
}));

test.each([
  ['songs', 'listSongs'],
  ['playlists', 'listPlaylists'],
])('listItems pages %s through %s', (kind, methodName) => {
  createMusicLibrary().listItems(kind, { offset: 500, limit: 100 });

  expect(NativeMusicLibrary[methodName]).toHaveBeenCalledWith(500, 100);
});

test.each(['resolveItem', 'getArtworkUrl'])('%s converts undefined to null', async methodName => {
  NativeMusicLibrary[methodName].mockResolvedValue(undefined);

  expect(await createMusicLibrary()[methodName]('1')).toBeNull();
});

test('unsubscribing removes the native subscription', () => {
  const subscription = { remove: jest.fn() };
  NativeMusicLibrary.onLibraryChange.mockReturnValue(subscription);
  const unsubscribe = createMusicLibrary().addListener(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
