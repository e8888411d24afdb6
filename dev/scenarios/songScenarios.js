import { FakeMusicLibrary } from '../../test/fakes/FakeMusicLibrary';
import { generateSongRows } from '../generateSongRows';
import { buildSampleData } from '../sampleData';
import sampleSongs from '../sampleSongs.json';
import { buildClipRoutes } from './buildClipRoutes';

const SEARCH_FIELD = 'Search your music';

const buildExtraSong = tags => ({ libraryItemId: tags.title, durationSec: 150, ...tags });
const UNPLAYABLE_SONGS = [
  { title: 'Anthem No. 9', artist: 'Marigold', album: 'Opening Day', unplayableReason: 'cloud' },
  { title: 'Batter Up', artist: 'Neon Park', unplayableReason: 'protected' },
].map(buildExtraSong);
const MIXED_SONGS = [
  ...sampleSongs.map(song => ({ ...song, isExplicit: song.title === 'All Gas' })),
  ...UNPLAYABLE_SONGS,
];
const UNUSUAL_SONGS = [
  {
    title: 'A Very Long Walk from the Dugout to the Plate (Extended Stadium Mix)',
    artist: 'The Greater Williamsburg Community Marching Band & Friends',
    album: 'Live at the Veterans Memorial Recreation Complex, Northeast Diamond',
    durationSec: 4210,
    isExplicit: true,
  },
  { title: '(I Can’t Find My) Batting Glove', artist: 'MØ Rivers', album: 'Lost & Found' },
  { title: '夜のホームラン', artist: 'ガラス', album: '夏' },
  { title: 'Track 10', artist: '<unknown>' },
  { title: 'Track 2', artist: ' ' },
  { libraryItemId: 'untagged', fileName: 'walkup_final_v2.mp3', durationSec: 0 },
].map(buildExtraSong);

/** Replaces the library's rows. Sample songs keep their artwork, and every row plays sample audio. */
function replaceLibrary(services, options) {
  const previewLibrary = services.musicLibrary;
  const library = new FakeMusicLibrary({ songs: sampleSongs, ...options });
  const resolveRow = library.resolveItem.bind(library);
  library.getArtworkUrl = previewLibrary.getArtworkUrl;
  library.resolveItem = async libraryItemId => {
    const row = await resolveRow(libraryItemId);
    const sampleRow =
      (await previewLibrary.resolveItem(libraryItemId)) ??
      (await previewLibrary.resolveItem(sampleSongs[0].libraryItemId));
    return row && { ...row, url: sampleRow.url };
  };
  services.musicLibrary = library;
}

const createLibrarySetup = options => services => replaceLibrary(services, options);
const setUpLargeLibrary = services => replaceLibrary(services, { songs: generateSongRows(20_000) });
const createListingSetup = listItems => services =>
  Object.assign(services.musicLibrary, { listItems });

function buildScenario(configureServices, ...steps) {
  return {
    data: buildSampleData(),
    routes: buildClipRoutes('SongPicker'),
    configureServices,
    steps,
  };
}

const buildMixedScenario = (...steps) =>
  buildScenario(createLibrarySetup({ songs: MIXED_SONGS }), ...steps);
const buildDefaultScenario = (...steps) => buildScenario(undefined, ...steps);

export const songScenarios = {
  'song-picker-songs': buildMixedScenario({ waitForText: 'All Gas' }),
  'song-picker-previewing': buildMixedScenario({ press: 'Preview All Gas' }),
  'song-picker-cloud-song': buildMixedScenario({
    press: 'Anthem No. 9, Marigold, Download in your music app first',
  }),
  'song-picker-protected-song': buildMixedScenario({
    press: 'Batter Up, Neon Park, Download in your music app first',
  }),
  'song-picker-albums': buildDefaultScenario({ press: 'Albums' }),
  'song-picker-album-songs': buildMixedScenario(
    { press: 'Albums' },
    { press: 'After Dark, The Night Owls' },
  ),
  'song-picker-artists': buildDefaultScenario({ press: 'Artists' }),
  'song-picker-artist-songs': buildMixedScenario(
    { press: 'Artists' },
    { press: 'Marigold, 3 songs' },
  ),
  'song-picker-playlists': buildDefaultScenario({ press: 'Playlists' }),
  'song-picker-playlist-songs': buildDefaultScenario(
    { press: 'Playlists' },
    { press: 'Game Day, 6 songs' },
  ),
  'song-picker-no-playlists': buildMixedScenario({ press: 'Playlists' }),
  'song-picker-search': buildMixedScenario({ fill: SEARCH_FIELD, text: 'st' }),
  'song-picker-no-results': buildMixedScenario({ fill: SEARCH_FIELD, text: 'polka' }),
  'song-picker-no-album-results': buildMixedScenario(
    { press: 'Albums' },
    { fill: SEARCH_FIELD, text: 'thunder' },
  ),
  'song-picker-unusual-tags': buildScenario(createLibrarySetup({ songs: UNUSUAL_SONGS })),
  'song-picker-large-library': buildScenario(setUpLargeLibrary, { waitForText: 'Playlists' }),
  'song-picker-large-library-albums': buildScenario(setUpLargeLibrary, { press: 'Albums' }),
  'song-picker-permission-not-asked': buildScenario(createLibrarySetup({ permission: 'notAsked' })),
  'song-picker-permission-denied': buildScenario(createLibrarySetup({ permission: 'denied' })),
  'song-picker-permission-restricted': buildScenario(
    createLibrarySetup({ permission: 'restricted' }),
  ),
  'song-picker-empty-library': buildScenario(createLibrarySetup({ songs: [] })),
  'song-picker-nothing-playable': buildScenario(createLibrarySetup({ songs: UNPLAYABLE_SONGS })),
  'song-picker-loading': buildScenario(createListingSetup(() => new Promise(() => {}))),
  'song-picker-load-error': buildScenario(
    createListingSetup(() => Promise.reject(new Error('listItems failed'))),
  ),
};
