import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
} from 'react-native-track-player';

import { createEventEmitter } from '../utils/createEventEmitter';

const PROGRESS_INTERVAL_SEC = 0.05;

const REMOTE_COMMANDS = {
  [Event.RemotePlay]: 'play',
  [Event.RemotePause]: 'pause',
  [Event.RemotePlayPause]: 'togglePlayPause',
  [Event.RemoteStop]: 'stop',
  [Event.RemoteNext]: 'next',
  [Event.RemotePrevious]: 'previous',
};

const ignoreError = () => {};

async function setUpPlayer() {
  // With autoHandleInterruptions, iOS starts playing after a call even if the player was paused.
  await TrackPlayer.setupPlayer({ autoHandleInterruptions: false });
  await TrackPlayer.updateOptions({
    progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
    capabilities: [
      Capability.Play,
      Capability.Pause,
      Capability.Stop,
      Capability.SkipToNext,
      Capability.SkipToPrevious,
    ],
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
}

function forwardPlayerEvents(emitEvent) {
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position }) => {
    emitEvent({ type: 'progress', positionSec: position });
  });
  TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () => emitEvent({ type: 'ended' }));
  TrackPlayer.addEventListener(Event.PlaybackError, () => emitEvent({ type: 'error' }));
  Object.entries(REMOTE_COMMANDS).forEach(([eventName, command]) => {
    TrackPlayer.addEventListener(eventName, () => emitEvent({ type: 'remoteCommand', command }));
  });
}

/**
 * A player for one track. Calls take effect in the order in which they are made. Listeners
 * receive `{type: 'progress', positionSec}` every 50 ms, `{type: 'ended'}`, `{type: 'error'}`
 * and `{type: 'remoteCommand', command}`.
 */
export function createAudioPlayer() {
  const { addListener, emitEvent } = createEventEmitter();
  // Android's media service requires a registered task. The listeners need none.
  TrackPlayer.registerPlaybackService(() => async () => {});
  forwardPlayerEvents(emitEvent);

  // After a failed setup, each later call rejects with its own error.
  let readyPromise = setUpPlayer().catch(ignoreError);
  const callWhenReady = callPlayer => readyPromise.then(callPlayer);

  return {
    addListener,
    // `url` must be a string: iOS treats the `{uri}` form as a file path.
    load: ({ url, title, artist }) => callWhenReady(() => TrackPlayer.load({ url, title, artist })),
    seekTo: positionSec => callWhenReady(() => TrackPlayer.seekTo(positionSec)),
    setVolume: volume => callWhenReady(() => TrackPlayer.setVolume(volume)),
    play: () => callWhenReady(() => TrackPlayer.play()),
    pause: () => callWhenReady(() => TrackPlayer.pause()),
    // The library rejects when no track is loaded, and then there are no controls to update.
    updateMetadata: metadata =>
      callWhenReady(() => TrackPlayer.updateNowPlayingMetadata(metadata)).catch(ignoreError),
    reset() {
      // Android clears the queue 300 ms into `reset`, so later calls wait until it has resolved.
      readyPromise = callWhenReady(() => TrackPlayer.reset()).catch(ignoreError);
      return readyPromise;
    },
  };
}
