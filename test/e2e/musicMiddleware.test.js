const assert = require('node:assert/strict');
const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, it } = require('node:test');

const { createMusicMiddleware } = require('../../dev/preview/music/createMusicMiddleware');
const { synthesizeSong } = require('../../dev/preview/music/synthesizeSong');

/** `data` must have an even length, which RIFF requires. */
function buildRiffChunk(chunkId, data) {
  const size = Buffer.alloc(4);
  size.writeUInt32LE(data.length);
  return Buffer.concat([Buffer.from(chunkId), size, data]);
}

function buildTaggedWav() {
  const titleChunk = buildRiffChunk('INAM', Buffer.from('Rally Cap\0'));
  const infoChunk = buildRiffChunk('LIST', Buffer.concat([Buffer.from('INFO'), titleChunk]));
  return buildRiffChunk('RIFF', Buffer.concat([synthesizeSong(0, 2).subarray(8), infoChunk]));
}

describe('preview music library with MUSIC_DIRECTORY', () => {
  let musicDirectory;
  let server;

  before(async () => {
    musicDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'fanfare-music-'));
    fs.mkdirSync(path.join(musicDirectory, 'Album'));
    Object.entries({
      'Album/100% #1 é.wav': buildTaggedWav(),
      'Album/cover.png': 'cover bytes',
      'Game Day.m3u': '#EXTM3U\r\nAlbum\\100% #1 é.wav\r\n',
      'corrupt.ogg': 'not audio',
    }).forEach(([name, data]) => fs.writeFileSync(path.join(musicDirectory, name), data));

    const middleware = createMusicMiddleware({ musicDirectory });
    server = http.createServer((request, response) =>
      middleware(request, response, () => response.writeHead(500).end()),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });
  after(() => {
    server.close();
    fs.rmSync(musicDirectory, { recursive: true });
  });

  const fetchPath = (urlPath, options) =>
    fetch(`http://127.0.0.1:${server.address().port}${urlPath}`, options);
  const listItems = async kind => (await (await fetchPath(`/music/${kind}`)).json()).items;

  it('reads tags and durations', async () => {
    const [{ title, durationSec }] = await listItems('songs');

    assert.deepEqual({ title, durationSec }, { title: 'Rally Cap', durationSec: 2 });
  });

  it('lists a corrupt file by name', async () => {
    assert.equal((await listItems('songs')).at(-1).fileName, 'corrupt.ogg');
  });

  it('serves byte ranges of a file whose name needs escaping', async () => {
    const [song] = await listItems('songs');

    const response = await fetchPath(song.url, { headers: { Range: 'bytes=8-11' } });

    assert.equal(response.status, 206);
    assert.equal(await response.text(), 'WAVE');
  });

  it('uses the cover image beside a song', async () => {
    const [song] = await listItems('songs');

    assert.equal(await (await fetchPath(song.artworkUrl)).text(), 'cover bytes');
  });

  it('reads a playlist written on Windows', async () => {
    const [song] = await listItems('songs');
    const [playlist] = await listItems('playlists');

    assert.deepEqual(playlist.libraryItemIds, [song.libraryItemId]);
  });

  it('rejects a path that is not a directory', () => {
    assert.throws(
      () => createMusicMiddleware({ musicDirectory: path.join(musicDirectory, 'absent') }),
      /MUSIC_DIRECTORY .* must be a directory/,
    );
  });
});
