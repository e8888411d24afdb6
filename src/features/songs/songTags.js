export const UNKNOWN_ALBUM = 'Unknown Album';
const UNKNOWN_ARTIST = 'Unknown Artist';
const UNKNOWN_TITLE = 'Unknown Song';

const MEDIA_STORE_UNKNOWN_STRING = '<unknown>';
// MediaStore reports disc 2, track 3 as track 2003.
const MEDIA_STORE_DISC_MULTIPLIER = 1000;

/** Returns the trimmed text of a tag, or null when the tag is absent. */
export function readTextTag(value) {
  const text = typeof value === 'string' ? value.trim() : '';
  return text === '' || text === MEDIA_STORE_UNKNOWN_STRING ? null : text;
}

function readNumberTag(value) {
  return Number.isFinite(value) && value > 0 ? value : 0;
}

function readFileStem(fileName) {
  return readTextTag(readTextTag(fileName)?.replace(/\.[a-z0-9]{2,4}$/i, ''));
}

/** Converts a MusicLibrary row to a song with every field set. Returns null for a row with no ID. */
export function interpretSongRow(row) {
  if (readTextTag(row?.libraryItemId) === null) {
    return null;
  }
  const trackTag = readNumberTag(row.trackNumber);
  const encodedDiscNumber = Math.floor(trackTag / MEDIA_STORE_DISC_MULTIPLIER);

  return {
    libraryItemId: row.libraryItemId,
    title: readTextTag(row.title) ?? readFileStem(row.fileName) ?? UNKNOWN_TITLE,
    artist: readTextTag(row.artist) ?? UNKNOWN_ARTIST,
    album: readTextTag(row.album) ?? UNKNOWN_ALBUM,
    albumArtist: readTextTag(row.albumArtist),
    albumId: readTextTag(row.albumId),
    isCompilation: row.isCompilation === true,
    discNumber: readNumberTag(row.discNumber) || encodedDiscNumber || 1,
    trackNumber: trackTag % MEDIA_STORE_DISC_MULTIPLIER || null,
    durationSec: readNumberTag(row.durationSec),
    isExplicit: row.isExplicit === true,
    playable: row.playable === true,
    unplayableReason: row.unplayableReason ?? null,
  };
}

export function interpretSongRows(rows) {
  return rows.map(interpretSongRow).filter(song => song !== null);
}
