/**
 * Plays `phases` one after another. A phase that fails does not prevent the next one; `onEnd`
 * receives the end reason of the last phase, and `onPhaseEnd` those of the others.
 */
export function createPlaybackSequence(
  phases,
  { backgroundAudio },
  { onChange, onPhaseEnd, onEnd },
) {
  let phaseIndex = 0;
  let isPaused = false;
  // Changes at each play, pause and cancel. A promise from an earlier start is then ignored.
  let currentStartId = 0;

  async function playCurrentPhase(startId) {
    const phase = phases[phaseIndex];
    // The sound starts before onChange, so rendering never delays it.
    const endReasonPromise = phase.play();
    onChange();
    const endReason = await endReasonPromise;
    if (startId !== currentStartId) {
      return;
    }
    if (phaseIndex === phases.length - 1) {
      onEnd(endReason);
      return;
    }
    phase.cleanUp?.();
    phaseIndex += 1;
    playCurrentPhase(startId);
    onPhaseEnd?.(endReason);
  }

  /** Starts or resumes. Resolves to null once sound has been requested, or to a failure reason. */
  async function play({ onSessionRefused }) {
    const startId = ++currentStartId;
    isPaused = false;
    const isSessionActive = await backgroundAudio.activateAudioSession();
    if (startId !== currentStartId) {
      return null;
    }
    if (!isSessionActive) {
      onSessionRefused();
      return 'sessionRefused';
    }
    playCurrentPhase(startId);
    return phases[phaseIndex].waitUntilLoaded?.() ?? null;
  }

  function pause() {
    currentStartId += 1;
    isPaused = true;
    phases[phaseIndex].pause?.();
    backgroundAudio.endBackgroundTask();
    onChange();
  }

  function cancel() {
    currentStartId += 1;
    phases[phaseIndex].cleanUp?.();
    backgroundAudio.endBackgroundTask();
  }

  return {
    play,
    pause,
    cancel,
    getStatus: () => ({ phase: phases[phaseIndex].name, isPaused }),
  };
}
