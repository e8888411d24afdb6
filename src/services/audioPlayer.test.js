import { DeviceEventEmitter, TurboModuleRegistry } from 'react-native';

import { flushPromises } from '../../test/fakes/flushPromises';

jest.useFakeTimers();

const TRACK = { url: 'ipod-library://item/item.mp3?id=1', title: '#7 Aria', artist: 'Thunder' };

// The library's own JavaScript runs; only its native module is replaced.
const nativePlayer = { getConstants: () => ({}), addListener() {}, removeListeners() {} };
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(nativePlayer);
const { createAudioPlayer } = require('./audioPlayer');

const sleep = durationMs => new Promise(resolve => setTimeout(resolve, durationMs));

function mockNativePlayer({ resetDelayMs }) {
  const state = { isInitialized: false, track: null, positionSec: 0, isPlaying: false };
  const mockMethod = getChanges => async parameter => {
    if (!state.isInitialized) {
      throw new Error('player_not_initialized');
    }
    Object.assign(state, await getChanges(parameter));
  };

  Object.assign(nativePlayer, {
    async setupPlayer(setupOptions) {
      await sleep(100);
      Object.assign(state, { isInitialized: true, setupOptions });
    },
    updateOptions: mockMethod(options => ({ options })),
    load: mockMethod(track => ({ track, positionSec: 0 })),
    seekTo: mockMethod(positionSec => ({ positionSec })),
    setVolume: mockMethod(volume => ({ volume })),
    play: mockMethod(() => ({ isPlaying: true })),
    pause: mockMethod(() => ({ isPlaying: false })),
    reset: mockMethod(() => sleep(resetDelayMs).then(() => ({ track: null }))),
    updateNowPlayingMetadata: mockMethod(() => Promise.reject(new Error('no_current_item'))),
  });
  return state;
}

afterEach(() => DeviceEventEmitter.removeAllListeners());

describe.each([
  { platform: 'ios', resetDelayMs: 0 },
  { platform: 'android', resetDelayMs: 300 },
])('on $platform', platformBehavior => {
  let nativeState;
  let audioPlayer;

  beforeEach(() => {
    nativeState = mockNativePlayer(platformBehavior);
    audioPlayer = createAudioPlayer();
  });

  test('requests 50 ms progress events and no automatic resume', async () => {
    await jest.runAllTimersAsync();
    expect(nativeState.setupOptions).toEqual({ autoHandleInterruptions: false });
    expect(nativeState.options.progressUpdateEventInterval).toBe(0.05);
  });

  test('runs calls made during setup afterwards, in order', async () => {
    audioPlayer.pause();
    audioPlayer.load(TRACK);
    audioPlayer.seekTo(42);
    audioPlayer.setVolume(0.5);
    audioPlayer.play();
    await jest.runAllTimersAsync();
    expect(nativeState).toMatchObject({
      track: TRACK,
      positionSec: 42,
      volume: 0.5,
      isPlaying: true,
    });
  });

  test('keeps a track that is loaded while reset is pending', async () => {
    audioPlayer.reset();
    audioPlayer.load(TRACK);
    await jest.runAllTimersAsync();
    expect(nativeState.track).toEqual(TRACK);
  });

  test('resolves updateMetadata when no track is loaded', async () => {
    await jest.runAllTimersAsync();
    await expect(audioPlayer.updateMetadata({ title: '#3 Cleo' })).resolves.toBeUndefined();
  });
});

test('rejects calls after a failed setup', async () => {
  mockNativePlayer({});
  nativePlayer.setupPlayer = () => Promise.reject(new Error('Could not initialize service'));
  const audioPlayer = createAudioPlayer();
  await flushPromises();
  await expect(audioPlayer.play()).rejects.toThrow('player_not_initialized');
});

test.each([
  ['playback-progress-updated', { type: 'progress', positionSec: 42.05 }],
  ['playback-queue-ended', { type: 'ended' }],
  ['playback-error', { type: 'error' }],
  ['remote-play', { type: 'remoteCommand', command: 'play' }],
  ['remote-pause', { type: 'remoteCommand', command: 'pause' }],
  ['remote-play-pause', { type: 'remoteCommand', command: 'togglePlayPause' }],
  ['remote-stop', { type: 'remoteCommand', command: 'stop' }],
  ['remote-next', { type: 'remoteCommand', command: 'next' }],
  ['remote-previous', { type: 'remoteCommand', command: 'previous' }],
])('forwards the native event %s', (eventName, expectedEvent) => {
  mockNativePlayer({});
  const listener = jest.fn();
  createAudioPlayer().addListener(listener);
  DeviceEventEmitter.emit(eventName, { position: 42.05 });
  expect(listener.mock.calls).toEqual([[expectedEvent]]);
});
