import { createSongLibrary } from './songLibrary';
import { interpretSongRows } from './songTags';

const PAGE_SIZE = 500;
const MAX_CACHED_ARTWORK_COUNT = 200;

/** Calls `onPage(rows)` for each page of `kind`, in order. */
async function readPages(musicLibrary, kind, onPage) {
  let totalCount = Infinity;
  for (let offset = 0; offset < totalCount; offset += PAGE_SIZE) {
    const page = await musicLibrary.listItems(kind, { offset, limit: PAGE_SIZE });
    totalCount = page.totalCount;
    onPage(page.items);
  }
}

async function readLibrary(musicLibrary, onFirstPage) {
  // A sync during the read can shift a song into a second page, so songs are keyed by ID.
  const songsById = new Map();
  await readPages(musicLibrary, 'songs', rows => {
    const songs = interpretSongRows(rows);
    if (songsById.size === 0 && rows.length === PAGE_SIZE) {
      onFirstPage?.(createSongLibrary({ songs, playlistRows: [], isComplete: false }));
    }
    songs.forEach(song => songsById.set(song.libraryItemId, song));
  });
  const playlistRows = [];
  await readPages(musicLibrary, 'playlists', rows => playlistRows.push(...rows));

  return createSongLibrary({ songs: [...songsById.values()], playlistRows, isComplete: true });
}

/** Caches the phone's music and artwork. A library is too large for the Redux store. */
export function createSongCatalog(musicLibrary) {
  const artworkUrls = new Map();
  let libraryPromise = null;
  let lastLibrary = null;

  function startRead(onFirstPage) {
    const promise = readLibrary(musicLibrary, onFirstPage);
    promise.then(
      library => {
        if (libraryPromise === promise) {
          lastLibrary = library;
        }
      },
      () => {
        if (libraryPromise === promise) {
          libraryPromise = null;
        }
      },
    );
    return promise;
  }

  return {
    /** Resolves with the whole library. A new read of a long one first calls `onFirstPage(library)`. */
    loadLibrary(onFirstPage) {
      libraryPromise ??= startRead(onFirstPage);
      return libraryPromise;
    },

    /** Returns the last complete library, which may be out of date, or null. */
    getLastLibrary: () => lastLibrary,

    invalidateCache() {
      libraryPromise = null;
      artworkUrls.clear();
    },

    /** Returns a URL, null for a song with no artwork, or undefined when it is not cached. */
    getCachedArtworkUrl: (libraryItemId, sizePx) => artworkUrls.get(`${sizePx}/${libraryItemId}`),

    async loadArtworkUrl(libraryItemId, sizePx) {
      // Unreadable artwork is shown like absent artwork.
      const url = await musicLibrary.getArtworkUrl(libraryItemId, sizePx).catch(() => null);
      artworkUrls.set(`${sizePx}/${libraryItemId}`, url);
      if (artworkUrls.size > MAX_CACHED_ARTWORK_COUNT) {
        const [oldestKey] = artworkUrls.keys();
        artworkUrls.delete(oldestKey);
      }
      return url;
    },
  };
}
