import { buildClip, buildPlayer, buildTeam } from '../../../test/builders';
import { FakeMusicLibrary } from '../../../test/fakes/FakeMusicLibrary';
import { flushPromises } from '../../../test/fakes/flushPromises';
import { startApplication } from '../../../test/startApplication';
import { selectClip } from '../records/recordSelectors';
import { clipRelinked } from '../records/recordsSlice';
import { resolveClipUrl } from './clipResolution';
import { clipPlaybackFailed, selectClipStatus } from './songsSlice';

const CLIP = buildClip();

function buildSong(overrides) {
  const { libraryItemId, title, artist, durationSec } = CLIP;
  return { libraryItemId, title, artist, durationSec, ...overrides };
}

async function startWithLibrary(libraryOptions, clip = CLIP) {
  const musicLibrary = new FakeMusicLibrary({ songs: [buildSong()], ...libraryOptions });
  const { store, services } = await startApplication({
    data: { teams: [buildTeam()], players: [buildPlayer({ clipId: clip.id })], clips: [clip] },
    services: { musicLibrary },
  });
  return {
    ...services,
    store,
    getStatus: () => selectClipStatus(store.getState(), clip.id),
    getClip: () => selectClip(store.getState(), clip.id),
  };
}

test('resolves the URL of an unchanged song', async () => {
  const { store } = await startWithLibrary();

  expect(await store.dispatch(resolveClipUrl(CLIP))).toBe('library://song-1');
});

describe('after a re-sync', () => {
  test('relinks the clip to the new ID and keeps its times', async () => {
    const { musicLibrary, getClip } = await startWithLibrary();

    musicLibrary.setSongs([buildSong({ libraryItemId: 'new' })]);
    await flushPromises();

    expect(getClip()).toEqual({ ...CLIP, libraryItemId: 'new' });
  });

  test.each([
    ['the old ID names another song', { title: 'Lullaby' }],
    ['the old ID names a longer recording', { durationSec: 260 }],
    ['the old ID is now cloud-only', { unplayableReason: 'cloud' }],
    ['an explicit copy also matches', { libraryItemId: 'explicit', isExplicit: true }],
    ['a cover also matches', { libraryItemId: 'cover', artist: 'Tribute Band' }],
  ])('selects the right song when %s', async (description, otherSongTags) => {
    const songs = [buildSong(otherSongTags), buildSong({ libraryItemId: 'new' })];
    const { store } = await startWithLibrary({ songs });

    expect(await store.dispatch(resolveClipUrl(CLIP))).toBe('library://new');
  });

  test('tolerates a change of case and a small change of duration', async () => {
    const song = buildSong({ libraryItemId: 'new', title: 'THUNDER ALLEY', durationSec: 204.6 });
    const { getClip } = await startWithLibrary({ songs: [song] });

    expect(getClip().libraryItemId).toBe('new');
  });

  test('relinks an untagged file by its name', async () => {
    const song = { libraryItemId: 'new', fileName: 'walkup.mp3', durationSec: CLIP.durationSec };
    const clip = buildClip({ title: 'walkup', artist: 'Unknown Artist' });
    const { getClip } = await startWithLibrary({ songs: [song] }, clip);

    expect(getClip().libraryItemId).toBe('new');
  });

  test('does not relink a clip that was given another song during the search', async () => {
    const { store, musicLibrary, getClip } = await startWithLibrary();

    musicLibrary.setSongs(['new', 'chosen'].map(libraryItemId => buildSong({ libraryItemId })));
    store.dispatch(clipRelinked({ clipId: CLIP.id, libraryItemId: 'chosen' }));
    await flushPromises();

    expect(getClip().libraryItemId).toBe('chosen');
  });
});

describe('a removed song', () => {
  test('is missing, and its clip is unchanged', async () => {
    const { getStatus, getClip } = await startWithLibrary({ songs: [] });

    expect(getStatus()).toBe('missing');
    expect(getClip()).toEqual(CLIP);
  });

  test('is available again when it returns', async () => {
    const { musicLibrary, getStatus } = await startWithLibrary({ songs: [] });

    musicLibrary.setSongs([buildSong({ libraryItemId: 'new' })]);
    await flushPromises();

    expect(getStatus()).toBe('available');
  });
});

describe('on return to the foreground', () => {
  test.each([
    ['granted', 'denied', 'noPermission'],
    ['denied', 'granted', 'available'],
  ])('a permission change from %s to %s gives %s', async (permission, nextPermission, expected) => {
    const { musicLibrary, appLifecycle, getStatus } = await startWithLibrary({ permission });

    musicLibrary.permission = nextPermission;
    appLifecycle.emitEvent({ isForeground: true });
    await flushPromises();

    expect(getStatus()).toBe(expected);
  });
});

test('a failed query resolves with null and does not mark the song as missing', async () => {
  const { store, musicLibrary, getStatus } = await startWithLibrary();
  musicLibrary.queryError = new Error('query failed');

  expect(await store.dispatch(resolveClipUrl(CLIP))).toBeNull();
  expect(getStatus()).toBe('available');
});

describe('an unreadable file', () => {
  test('stays missing although its ID still resolves', async () => {
    const { store, getStatus } = await startWithLibrary();

    store.dispatch(clipPlaybackFailed({ clipId: CLIP.id }));
    await store.dispatch(resolveClipUrl(CLIP));

    expect(getStatus()).toBe('missing');
  });

  test('is available after the library changes', async () => {
    const { store, musicLibrary, getStatus } = await startWithLibrary();

    store.dispatch(clipPlaybackFailed({ clipId: CLIP.id }));
    musicLibrary.setSongs([buildSong()]);
    await flushPromises();

    expect(getStatus()).toBe('available');
  });
});
