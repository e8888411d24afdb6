import NativeMusicLibrary from '../../specs/NativeMusicLibrary';

export function createMusicLibrary() {
  return {
    getPermission: () => NativeMusicLibrary.getPermission(),
    requestPermission: () => NativeMusicLibrary.requestPermission(),

    /** Resolves with one page, `{items, totalCount}`, of 'songs' or 'playlists'. */
    listItems: (kind, { offset, limit }) =>
      kind === 'playlists'
        ? NativeMusicLibrary.listPlaylists(offset, limit)
        : NativeMusicLibrary.listSongs(offset, limit),

    // A nil result reaches JavaScript as undefined on iOS.
    resolveItem: async libraryItemId =>
      (await NativeMusicLibrary.resolveItem(libraryItemId)) ?? null,
    getArtworkUrl: async (libraryItemId, sizePx) =>
      (await NativeMusicLibrary.getArtworkUrl(libraryItemId, sizePx)) ?? null,

    addListener(listener) {
      const subscription = NativeMusicLibrary.onLibraryChange(listener);
      return () => subscription.remove();
    },
  };
}
