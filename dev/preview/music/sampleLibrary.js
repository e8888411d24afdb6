const fs = require('node:fs');
const path = require('node:path');

const sampleSongs = require('../../sampleSongs.json');
const { drawCover } = require('./drawCover');
const { synthesizeSong } = require('./synthesizeSong');

const CACHE_DIRECTORY = path.resolve(__dirname, '../../../node_modules/.cache/fanfare-music');

const PLAYLISTS = [
  {
    playlistId: 'sample-game-day',
    name: 'Game Day',
    libraryItemIds: ['sample-1', 'sample-6', 'sample-4', 'sample-7', 'sample-11', 'sample-12'],
  },
  {
    playlistId: 'sample-warm-ups',
    name: 'Warm-Ups',
    libraryItemIds: ['sample-3', 'sample-8', 'sample-10', 'sample-2'],
  },
];

function writeSongFile(song, songIndex) {
  const audioPath = path.join(CACHE_DIRECTORY, `${song.libraryItemId}.wav`);
  // Another preview process may be serving the same file, so it is replaced atomically.
  const temporaryPath = `${audioPath}.${process.pid}`;
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  fs.writeFileSync(temporaryPath, synthesizeSong(songIndex, song.durationSec));
  fs.renameSync(temporaryPath, audioPath);
  return audioPath;
}

/** The songs of sampleSongs.json. Each is synthesized when it is first played. */
function createSampleLibrary() {
  const albums = [...new Set(sampleSongs.map(song => song.album))];
  const tracks = sampleSongs.map((song, songIndex) => {
    const albumSongs = sampleSongs.filter(({ album }) => album === song.album);
    let audioPath = null;
    return {
      tags: { ...song, trackNumber: albumSongs.indexOf(song) + 1 },
      getAudioPath: () => (audioPath ??= writeSongFile(song, songIndex)),
      readArtwork: () => ({ format: 'image/svg+xml', data: drawCover(albums.indexOf(song.album)) }),
    };
  });
  return { tracks, playlists: PLAYLISTS };
}

module.exports = { createSampleLibrary };
