const send = require('send');

const { createDirectoryLibrary } = require('./directoryLibrary');
const { createSampleLibrary } = require('./sampleLibrary');

const URL_PREFIX = '/music/';

function sendJson(response, body) {
  response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
  response.end(JSON.stringify(body));
}

function sendPage(response, items, searchParams) {
  const offset = Number(searchParams.get('offset') ?? 0);
  const limit = Number(searchParams.get('limit') ?? items.length);
  sendJson(response, { items: items.slice(offset, offset + limit), totalCount: items.length });
}

function buildRow({ tags, readArtwork }) {
  return {
    ...tags,
    playable: true,
    url: `${URL_PREFIX}audio/${tags.libraryItemId}`,
    artworkUrl: readArtwork ? `${URL_PREFIX}artwork/${tags.libraryItemId}` : null,
  };
}

/**
 * Serves the preview's music library: the files under `musicDirectory`, or generated songs.
 * A library is `{tracks, playlists}`, and a track is `{tags, getAudioPath, readArtwork?}`.
 * Requests name a track by ID and never by path, so no other file can be read.
 */
function createMusicMiddleware({ musicDirectory }) {
  const sampleLibrary = createSampleLibrary();
  const scanLibrary = musicDirectory
    ? createDirectoryLibrary(musicDirectory).scanLibrary
    : async () => sampleLibrary;
  let libraryPromise = null;

  async function handleRequest(request, response) {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    const [resource, libraryItemId] = pathname.slice(URL_PREFIX.length).split('/');
    if (libraryPromise === null || (resource === 'songs' && searchParams.get('offset') === '0')) {
      libraryPromise = scanLibrary();
    }
    const { tracks, playlists } = await libraryPromise;
    // The sample teams' songs resolve even when a directory replaces them in the listing.
    const hasRequestedId = ({ tags }) => tags.libraryItemId === libraryItemId;
    const track = tracks.find(hasRequestedId) ?? sampleLibrary.tracks.find(hasRequestedId);

    if (resource === 'songs') {
      sendPage(response, tracks.map(buildRow), searchParams);
    } else if (resource === 'playlists') {
      sendPage(response, playlists, searchParams);
    } else if (resource === 'item') {
      sendJson(response, track ? buildRow(track) : null);
    } else if (resource === 'audio' && track) {
      send(request, encodeURI(track.getAudioPath()), { dotfiles: 'allow' }).pipe(response);
    } else if (resource === 'artwork' && track?.readArtwork) {
      const { format, data } = await track.readArtwork();
      response.writeHead(200, { 'Content-Type': format, 'Cache-Control': 'max-age=60' }).end(data);
    } else {
      response.writeHead(404).end();
    }
  }

  return (request, response, next) => {
    if (request.url.startsWith(URL_PREFIX)) {
      handleRequest(request, response).catch(next);
    } else {
      next();
    }
  };
}

module.exports = { createMusicMiddleware };
