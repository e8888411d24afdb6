import { memoizeByKey } from './memoizeByKey';
import { groupAlbums, groupArtists, groupPlaylists } from './songGrouping';
import { buildSearchIndex, searchSongs } from './songSearch';
import { sortIntoSections } from './songSorting';

/**
 * A snapshot of the phone's music. `kind` is 'songs', 'albums', 'artists' or 'playlists'. Each
 * grouping, order and search index is built on first use, so the first rows wait for none of the others.
 */
export function createSongLibrary({ songs, playlistRows, isComplete }) {
  const itemBuilders = {
    songs: () => songs,
    albums: () => groupAlbums(songs),
    artists: () => groupArtists(songs),
    playlists: () => groupPlaylists(songs, playlistRows),
  };
  const getItems = memoizeByKey(kind => itemBuilders[kind]());
  const getSections = memoizeByKey(kind => sortIntoSections(getItems(kind)));
  const getSearchIndex = memoizeByKey(kind => {
    const sortedItems = getSections(kind).flatMap(section => section.items);
    return buildSearchIndex(sortedItems, { isSorted: true });
  });

  return {
    isComplete,
    songs,
    hasPlayableSong: songs.some(song => song.playable),
    getSections,
    prepareSearch: getSearchIndex,
    searchItems: (kind, query) => searchSongs(getSearchIndex(kind), query),
    findCollection: (kind, collectionId) =>
      getItems(kind).find(collection => collection.collectionId === collectionId) ?? null,
  };
}
