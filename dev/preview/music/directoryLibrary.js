const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const AUDIO_FILE = /\.(aac|flac|m4a|mp3|oga|ogg|opus|wav)$/i;
const PLAYLIST_FILE = /\.m3u8?$/i;
const COVER_FILE = /^(cover|folder|front)\.(jpe?g|png)$/i;
// The iTunes advisory tag in MP4, ID3 and Vorbis files. A value of 1 means explicit.
const ADVISORY_TAG = /^(rtng|(TXXX:)?ITUNESADVISORY)$/i;

/** A moved file gets a new ID, as it does after a re-sync on a phone. */
function buildId(filePath) {
  return createHash('sha1').update(filePath).digest('hex').slice(0, 16);
}

async function readMetadata(filePath, options) {
  const { parseFile } = await import('music-metadata');
  return parseFile(filePath, options);
}

async function readEmbeddedArtwork(filePath) {
  const { common } = await readMetadata(filePath);
  return common.picture[0];
}

async function readCoverFile(coverPath) {
  const format = /\.png$/i.test(coverPath) ? 'image/png' : 'image/jpeg';
  return { format, data: await fs.promises.readFile(coverPath) };
}

async function readTrack(filePath) {
  // A phone also lists a corrupt file, with no tags and no duration.
  const { common, format, native } = await readMetadata(filePath, { duration: true }).catch(() => ({
    common: {},
    format: {},
    native: {},
  }));
  const nativeTags = Object.values(native).flat();

  return {
    tags: {
      libraryItemId: buildId(filePath),
      title: common.title,
      artist: common.artist,
      album: common.album,
      albumArtist: common.albumartist,
      albumId: buildId(path.dirname(filePath)),
      fileName: path.basename(filePath),
      isCompilation: Boolean(Number(common.compilation)),
      isExplicit: nativeTags.some(({ id, value }) => ADVISORY_TAG.test(id) && Number(value) === 1),
      discNumber: common.disk?.no,
      trackNumber: common.track?.no,
      durationSec: format.duration,
    },
    getAudioPath: () => filePath,
    readArtwork: common.picture?.length ? () => readEmbeddedArtwork(filePath) : undefined,
  };
}

async function readPlaylist(playlistPath) {
  const lines = (await fs.promises.readFile(playlistPath, 'utf8')).split('\n');
  const entries = lines.map(line => line.trim()).filter(line => line && !line.startsWith('#'));
  return {
    playlistId: buildId(playlistPath),
    name: path.parse(playlistPath).name,
    libraryItemIds: entries.map(entry =>
      buildId(path.resolve(path.dirname(playlistPath), entry.replaceAll('\\', '/'))),
    ),
  };
}

/** Reads the audio files, cover images and .m3u playlists under `musicDirectory`. */
function createDirectoryLibrary(musicDirectory) {
  if (!fs.statSync(musicDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`MUSIC_DIRECTORY (${musicDirectory}) must be a directory`);
  }
  const tracksByPath = new Map();

  async function scanLibrary() {
    const filePaths = (await fs.promises.readdir(musicDirectory, { recursive: true }))
      .filter(relativePath => !relativePath.split(path.sep).some(name => name.startsWith('.')))
      .map(relativePath => path.resolve(musicDirectory, relativePath))
      .sort();
    const coverPathsByDirectory = new Map(
      filePaths
        .filter(filePath => COVER_FILE.test(path.basename(filePath)))
        .map(filePath => [path.dirname(filePath), filePath]),
    );

    const tracks = [];
    // Files are read one at a time, so a large directory cannot exhaust file descriptors.
    for (const audioPath of filePaths.filter(filePath => AUDIO_FILE.test(filePath))) {
      const track = tracksByPath.get(audioPath) ?? (await readTrack(audioPath));
      tracksByPath.set(audioPath, track);
      const coverPath = coverPathsByDirectory.get(path.dirname(audioPath));
      const readCover = coverPath && (() => readCoverFile(coverPath));
      tracks.push({ ...track, readArtwork: track.readArtwork ?? readCover });
    }
    const playlistPaths = filePaths.filter(filePath => PLAYLIST_FILE.test(filePath));
    return { tracks, playlists: await Promise.all(playlistPaths.map(readPlaylist)) };
  }

  return { scanLibrary };
}

module.exports = { createDirectoryLibrary };
