import { memoizeByKey } from './memoizeByKey';
import { buildSortKey, sortByTitle } from './songSorting';
import { readTextTag, UNKNOWN_ALBUM } from './songTags';
import { foldText } from './textFolding';

// Albums, artists and playlists are all collections: `{collectionId, title, artist?, songs}`.

const VARIOUS_ARTISTS = 'Various Artists';
const UNTITLED_PLAYLIST = 'Untitled Playlist';
const FEATURED_ARTISTS = /\s+[([]?(?:feat\.?|ft\.?|featuring)\s.*$/i;
const MIN_UNTAGGED_COMPILATION_SIZE = 3;

function groupByKey(songs, getKey) {
  const songsByKey = new Map();
  songs.forEach(song => {
    const key = getKey(song);
    if (!songsByKey.has(key)) {
      songsByKey.set(key, []);
    }
    songsByKey.get(key).push(song);
  });
  return Array.from(songsByKey, ([key, groupSongs]) => ({ key, songs: groupSongs }));
}

function removeFeaturedArtists(artist) {
  return artist.replace(FEATURED_ARTISTS, '');
}

function compareTrackPositions(first, second) {
  return first.discNumber - second.discNumber || first.trackNumber - second.trackNumber;
}

function sortByTrackPosition(songs) {
  const numberedSongs = songs.filter(song => song.trackNumber !== null);
  const unnumberedSongs = songs.filter(song => song.trackNumber === null);
  return [...numberedSongs.sort(compareTrackPositions), ...sortByTitle(unnumberedSongs)];
}

/**
 * Android 10 and earlier report no compilation flag, and many files lack one. Songs that share the
 * platform's albumId and fill tracks 1 to n of each disc, with no gap or repeat, are one album.
 */
function isCompleteTrackList(songs) {
  if (songs.length < MIN_UNTAGGED_COMPILATION_SIZE || songs[0].album === UNKNOWN_ALBUM) {
    return false;
  }
  return groupByKey(sortByTrackPosition(songs), song => song.discNumber).every(disc =>
    disc.songs.every((song, index) => song.trackNumber === index + 1),
  );
}

/** Splits songs that have the same album title into one group for each album artist. */
function splitByAlbumArtist(songs, getArtistKey) {
  const completeAlbumIds = new Set(
    groupByKey(songs, song => song.albumId)
      .filter(group => hasSeveralArtists(group.songs, getArtistKey))
      .filter(group => isCompleteTrackList(group.songs))
      .map(group => group.key),
  );
  return groupByKey(songs, song => {
    const isCompilation = song.isCompilation || completeAlbumIds.has(song.albumId);
    return getArtistKey(song.albumArtist ?? (isCompilation ? VARIOUS_ARTISTS : song.artist));
  });
}

function hasSeveralArtists(songs, getArtistKey) {
  const firstArtistKey = getArtistKey(songs[0].artist);
  return songs.some(song => getArtistKey(song.artist) !== firstArtistKey);
}

function getAlbumArtist(songs, getArtistKey) {
  const taggedSong = songs.find(song => song.albumArtist !== null);
  if (taggedSong) {
    return taggedSong.albumArtist;
  }
  return hasSeveralArtists(songs, getArtistKey)
    ? VARIOUS_ARTISTS
    : removeFeaturedArtists(songs[0].artist);
}

function buildArtistKey(artist) {
  return buildSortKey(removeFeaturedArtists(artist));
}

/** Returns one collection for each album, with its songs in disc and track order. */
export function groupAlbums(songs) {
  const getTitleKey = memoizeByKey(foldText);
  const getArtistKey = memoizeByKey(buildArtistKey);
  return groupByKey(songs, song => getTitleKey(song.album)).flatMap(titleGroup =>
    splitByAlbumArtist(titleGroup.songs, getArtistKey).map(albumGroup => ({
      collectionId: `${titleGroup.key}\n${albumGroup.key}`,
      title: albumGroup.songs[0].album,
      artist: getAlbumArtist(albumGroup.songs, getArtistKey),
      songs: sortByTrackPosition(albumGroup.songs),
    })),
  );
}

/** Returns one collection for each artist. "Beyonce" and "Beyoncé feat. Jay-Z" are one artist. */
export function groupArtists(songs) {
  const getArtistKey = memoizeByKey(buildArtistKey);
  return groupByKey(songs, song => getArtistKey(song.artist)).map(group => ({
    collectionId: group.key,
    title: removeFeaturedArtists(group.songs[0].artist),
    songs: group.songs,
  }));
}

/** Returns one collection for each playlist row that has a song in `songs`, in the playlist's order. */
export function groupPlaylists(songs, playlistRows) {
  const songsById = new Map(songs.map(song => [song.libraryItemId, song]));
  return playlistRows
    .map(row => ({
      collectionId: row.playlistId,
      title: readTextTag(row.name) ?? UNTITLED_PLAYLIST,
      songs: [...new Set(row.libraryItemIds)].flatMap(id => songsById.get(id) ?? []),
    }))
    .filter(playlist => playlist.songs.length > 0);
}
