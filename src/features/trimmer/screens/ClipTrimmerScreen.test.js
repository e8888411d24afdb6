import { fireEvent, screen } from '@testing-library/react-native';

import { buildClip } from '../../../../test/builders';
import { FakeMusicLibrary } from '../../../../test/fakes/FakeMusicLibrary';
import { performAction, pressControl, renderApp, typeText } from '../../../../test/renderApp';
import {
  getDisplayedTimes,
  renderPlayerWithClip,
  renderTrimmer,
} from '../../../../test/trimmerSupport';

async function saveClip(store) {
  await pressControl('Use this clip');
  await pressControl('Save');
  const { players, clips } = store.getState().records;
  return clips[players['player-1'].clipId];
}

describe('editing', () => {
  test('steps the active marker by 1 s', async () => {
    await renderTrimmer();

    await pressControl('End 0:57', 'radio');
    await pressControl('Move end earlier');

    expect(getDisplayedTimes()).toEqual(['0:42', '0:56']);
    expect(screen.getByLabelText('Clip length')).toHaveDisplayValue('14');
  });

  test('a preset sets the end', async () => {
    await renderTrimmer();

    await pressControl('30 seconds', 'radio');

    expect(getDisplayedTimes()).toEqual(['0:42', '1:12']);
  });

  test('a preset past the end of the song shows the cause', async () => {
    await renderTrimmer({ startSec: 190, endSec: 200 });

    await pressControl('30 seconds', 'radio');

    expect(screen.getByRole('alert')).toHaveTextContent(/The song ends 14 sec after 3:10/);
  });

  test.each([
    ['Start marker', 'increment', ['0:43', '0:57']],
    ['End marker', 'decrement', ['0:42', '0:56']],
    ['Position in the song', 'increment', ['0:47', '1:02']],
  ])('%s handles the %s accessibility action', async (name, actionName, expectedTimes) => {
    await renderTrimmer();

    const slider = screen.getByRole('adjustable', { name });
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getDisplayedTimes()).toEqual(expectedTimes);
  });

  test('Use this clip returns a typed length while the field still has focus', async () => {
    const { store } = await renderTrimmer();

    await typeText('Clip length', '12,5');

    expect(await saveClip(store)).toMatchObject({ startSec: 42, endSec: 54.5 });
  });

  test('asks before going back with changed times', async () => {
    await renderTrimmer();
    await pressControl('Move start later');

    await pressControl('Go back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('Play Clip', () => {
  async function playClip(clipOverrides) {
    const { services } = await renderTrimmer(clipOverrides);
    await pressControl('Play Clip');
    return services.audioPlayer;
  }

  test('plays from the start to the end with a fade', async () => {
    const audioPlayer = await playClip();

    await performAction(() => audioPlayer.advancePlayback(20));

    expect(audioPlayer.playedFrames[0]).toMatchObject({ startSec: 42, volume: 1 });
    expect(audioPlayer.playedFrames.at(-1)).toMatchObject({
      endSec: 57,
      volume: expect.closeTo(0, 1),
    });
  });

  test('restarts at a moved start', async () => {
    const audioPlayer = await playClip();
    await performAction(() => audioPlayer.advancePlayback(5));

    await pressControl('Move start later');

    expect(audioPlayer.getAudibleTrack().positionSec).toBe(43);
  });

  test.each([
    ['the last 3 s', 57, 55],
    ['all of a shorter clip', 43, 42],
  ])('plays %s after the end moves', async (title, endSec, expectedPositionSec) => {
    const audioPlayer = await playClip({ endSec });

    await pressControl(/^End /, 'radio');
    await pressControl('Move end later');

    expect(audioPlayer.getAudibleTrack().positionSec).toBe(expectedPositionSec);
  });

  test('stays silent when a marker moves after Stop', async () => {
    const audioPlayer = await playClip();
    await pressControl('Stop');

    await pressControl('Move start later');

    expect(audioPlayer.getAudibleTrack()).toBeNull();
  });

  test('stops when the screen closes', async () => {
    const audioPlayer = await playClip();

    await pressControl('Go back');

    expect(audioPlayer.getAudibleTrack()).toBeNull();
  });
});

describe('Change', () => {
  const OTHER_SONG = {
    libraryItemId: 'song-2',
    title: 'Big Swing',
    artist: 'Duo',
    durationSec: 90,
  };
  const buildServices = () => ({
    musicLibrary: new FakeMusicLibrary({ songs: [buildClip(), OTHER_SONG] }),
  });

  test('replaces an edited clip with the first 15 s of another song', async () => {
    const { store } = await renderTrimmer({}, buildServices());
    await pressControl('Move start later');

    await pressControl('Change');
    await pressControl(/^Big Swing/);

    expect(await saveClip(store)).toMatchObject({ ...OTHER_SONG, startSec: 0, endSec: 15 });
  });

  test('keeps the edits when the picker that it opened is closed', async () => {
    await renderTrimmer({}, buildServices());
    await pressControl('Move start later');

    await pressControl('Change');
    await pressControl(/^(Go back|Close)$/);

    expect(getDisplayedTimes()).toEqual(['0:43', '0:57']);
  });

  test('goes back to a picker that is already in the stack', async () => {
    await renderPlayerWithClip(null, buildServices());
    await pressControl(/^Walk-up song/);
    await pressControl(/^Thunder Alley/);
    await pressControl('Move start later');

    await pressControl('Change');

    expect(screen.getByRole('button', { name: /^Big Swing/ })).toBeOnTheScreen();
    expect(screen.queryByText('Trim the clip', { includeHiddenElements: true })).toBeNull();
  });
});

test.each([
  [0.6, 'This song is too short'],
  [0, 'This song can’t be trimmed'],
  [null, 'This song can’t be trimmed'],
])(
  'explains why a song with a durationSec of %p is unusable',
  async (durationSec, expectedText) => {
    const params = { clipRequest: { ownerLabel: 'Aria' }, clip: { title: 'Horn', durationSec } };

    await renderApp({ data: {}, routes: [{ name: 'ClipTrimmer', params }] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use this clip' })).toBeNull();
  },
);

test('keeps the times of a clip whose song is missing', async () => {
  const clip = buildClip();

  await renderApp({
    data: { clips: [clip] },
    routes: [{ name: 'ClipTrimmer', params: { clipRequest: { ownerLabel: 'Aria' }, clip } }],
    services: { musicLibrary: new FakeMusicLibrary({ songs: [] }) },
  });

  expect(await screen.findByText('Song missing')).toBeOnTheScreen();
  expect(getDisplayedTimes()).toEqual(['0:42', '0:57']);
});
