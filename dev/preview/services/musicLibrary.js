async function fetchJson(path) {
  const response = await fetch(`/music/${path}`);
  if (!response.ok) {
    throw new Error(`GET /music/${path} returned status ${response.status}`);
  }
  return response.json();
}

/** Reads the songs that dev/preview/music/createMusicMiddleware.js serves. */
export function createPreviewMusicLibrary() {
  const resolveItem = libraryItemId => fetchJson(`item/${encodeURIComponent(libraryItemId)}`);

  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    listItems: (kind, { offset, limit }) => fetchJson(`${kind}?offset=${offset}&limit=${limit}`),
    resolveItem,
    getArtworkUrl: async libraryItemId => (await resolveItem(libraryItemId))?.artworkUrl ?? null,

    // Files are added and removed in another window, so regaining focus stands in for a change.
    addListener(listener) {
      window.addEventListener('focus', listener);
      return () => window.removeEventListener('focus', listener);
    },
  };
}
