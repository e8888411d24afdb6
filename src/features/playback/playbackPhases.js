const GAP_DURATION_MS = 300;
// Longer than any announcement. A speech engine that hangs emits no event at all.
const SPEECH_TIMEOUT_MS = 12_000;

function createAnnouncementPhase(announcementText, { textToSpeech, backgroundAudio }) {
  let utterancePromise = null;

  return {
    name: 'announcement',
    play() {
      if (utterancePromise) {
        textToSpeech.resume();
      } else {
        utterancePromise = textToSpeech.speak(announcementText).then(
          () => 'completed',
          () => 'speechFailed',
        );
      }
      const timeoutPromise = backgroundAudio.waitForDelay(SPEECH_TIMEOUT_MS);
      return Promise.race([utterancePromise, timeoutPromise.then(() => 'speechFailed')]);
    },
    pause: () => textToSpeech.pause(),
    cleanUp: () => textToSpeech.stop(),
  };
}

// The player's latency is part of the audible gap, so the delay is that much shorter.
function createGapPhase({ backgroundAudio, latencyEstimator }) {
  return {
    name: 'gap',
    play: () => backgroundAudio.waitForDelay(GAP_DURATION_MS - latencyEstimator.getLatencyMs()),
  };
}

// This phase has no `cleanUp`: the controller decides whether a clip is cut or faded out.
function createClipPhase({ play, pause, waitUntilLoaded }) {
  return { name: 'clip', play, pause, waitUntilLoaded };
}

/**
 * Returns the phases of a request in playing order. A phase's `play()` starts or resumes it and
 * resolves to an end reason when the phase is over. Its other methods are optional.
 */
export function createPlaybackPhases({ announcementText }, clipPlayback, dependencies) {
  return [
    announcementText && createAnnouncementPhase(announcementText, dependencies),
    announcementText && clipPlayback && createGapPhase(dependencies),
    clipPlayback && createClipPhase(clipPlayback),
  ].filter(Boolean);
}
