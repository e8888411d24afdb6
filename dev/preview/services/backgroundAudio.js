/** A browser tab has no audio session, foreground service or phone calls. */
export function createPreviewBackgroundAudio() {
  return {
    addListener: () => () => {},
    activateAudioSession: async () => true,
    deactivateAudioSession() {},
    endBackgroundTask() {},
    startForegroundService() {},
    stopForegroundService() {},
    waitForDelay: delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
  };
}
