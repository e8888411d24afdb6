import NativeBackgroundAudio from '../../specs/NativeBackgroundAudio';

/** The methods are described in specs/NativeBackgroundAudio.js. Listeners receive interruptions. */
export function createBackgroundAudio() {
  return {
    addListener(listener) {
      const subscription = NativeBackgroundAudio.onInterruption(listener);
      return () => subscription.remove();
    },
    activateAudioSession: () => NativeBackgroundAudio.activateAudioSession(),
    deactivateAudioSession: () => NativeBackgroundAudio.deactivateAudioSession(),
    endBackgroundTask: () => NativeBackgroundAudio.endBackgroundTask(),
    startForegroundService: () => NativeBackgroundAudio.startForegroundService(),
    stopForegroundService: () => NativeBackgroundAudio.stopForegroundService(),
    waitForDelay: delayMs => NativeBackgroundAudio.waitForDelay(delayMs),
  };
}
