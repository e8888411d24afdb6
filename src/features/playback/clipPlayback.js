import { calculateFadeDurationSec, calculateFadeVolume } from './fade';

const STOP_FADE_SEC = 0.3;
// Half the progress interval, so the pause is heard as near to endSec as events allow.
const END_TOLERANCE_SEC = 0.025;
// Progress events of the previous track can arrive shortly after this one has started.
const STALE_EVENT_WINDOW_MS = 1000;
const MAX_POSITION_STEP_SEC = 0.5;

/**
 * Loads `request.track` into the audio player, paused at its start, and plays it at most once.
 * After it has finished, it ignores every native event and reply.
 */
export function createClipPlayback(request, dependencies, onPosition) {
  const { audioPlayer, backgroundAudio, latencyEstimator } = dependencies;
  const { clip, fromSec, resolveUrl, onUnreadable } = request.track;
  let status = 'loading'; // then 'loaded', then 'finished'
  let shouldPlay = false;
  let hasStarted = false;
  let playCalledAtMs = null;
  let positionSec = fromSec;
  let stopFadeEndSec = null;
  let removeListener;
  let resolveEndReason;
  const endReasonPromise = new Promise(resolve => {
    resolveEndReason = resolve;
  });

  const isAudible = () => status === 'loaded' && shouldPlay;
  const isFadingOut = () => isAudible() && stopFadeEndSec !== null;
  const handleRejection = () => finishClip('playerFailed');

  function finishClip(endReason) {
    pause();
    status = 'finished';
    removeListener?.();
    resolveEndReason(endReason);
  }

  function calculateVolume() {
    const volume = calculateFadeVolume(clip.endSec - positionSec, calculateFadeDurationSec(clip));
    return isFadingOut()
      ? volume * calculateFadeVolume(stopFadeEndSec - positionSec, STOP_FADE_SEC)
      : volume;
  }

  function handleProgress(reportedSec) {
    const isStale =
      Math.abs(reportedSec - positionSec) > MAX_POSITION_STEP_SEC &&
      Date.now() - playCalledAtMs < STALE_EVENT_WINDOW_MS;
    if (!isAudible() || isStale) {
      return;
    }
    positionSec = reportedSec;
    latencyEstimator.recordProgress(positionSec);
    const pausePositionSec = positionSec + latencyEstimator.getLatencyMs() / 1000;
    if (pausePositionSec >= clip.endSec - END_TOLERANCE_SEC) {
      finishClip('completed');
      return;
    }
    const volume = calculateVolume();
    if (volume < 1) {
      audioPlayer.setVolume(volume).catch(handleRejection);
    }
    if (!isFadingOut()) {
      onPosition(positionSec);
    }
  }

  function handlePlayerEvent(event) {
    if (event.type === 'progress') {
      handleProgress(event.positionSec);
    } else if (event.type === 'ended') {
      finishClip('completed');
    } else if (event.type === 'error' && positionSec > fromSec) {
      // Part of the clip has played, so the file is readable and the next Play tries it again.
      finishClip('playerFailed');
    } else if (event.type === 'error') {
      finishClip('songMissing');
      onUnreadable();
    }
  }

  async function loadTrack() {
    const url = await resolveUrl();
    if (url === null) {
      finishClip('songMissing');
    }
    if (status === 'finished') {
      return;
    }
    // `load` keeps the play state, so `pause` comes first. The player runs calls in order.
    await Promise.all([audioPlayer.pause(), audioPlayer.load({ url, ...request.metadata })]);
    if (status === 'finished') {
      return;
    }
    removeListener = audioPlayer.addListener(handlePlayerEvent);
    await Promise.all([audioPlayer.seekTo(fromSec), audioPlayer.setVolume(calculateVolume())]);
    if (status === 'finished') {
      return;
    }
    status = 'loaded';
    if (shouldPlay) {
      play();
    }
  }

  /** Starts or resumes the clip as soon as it is loaded, and resolves to its end reason. */
  function play() {
    shouldPlay = true;
    hasStarted = true;
    if (status === 'loaded') {
      audioPlayer.play().catch(handleRejection);
      playCalledAtMs = Date.now();
      latencyEstimator.recordPlay(positionSec);
    }
    return endReasonPromise;
  }

  function pause() {
    if (isAudible()) {
      audioPlayer.pause().catch(handleRejection);
    }
    shouldPlay = false;
  }

  /** Resolves when the clip is silent. The delay ends the fade even if progress events stall. */
  function fadeOut() {
    stopFadeEndSec = positionSec + STOP_FADE_SEC;
    backgroundAudio.waitForDelay(STOP_FADE_SEC * 1000).then(stop);
    return endReasonPromise;
  }

  function stop() {
    finishClip('stopped');
  }

  function isPreloadedFor({ track, metadata }) {
    const isSameTrack =
      track?.clip === clip &&
      track.fromSec === fromSec &&
      metadata.title === request.metadata.title;
    return isSameTrack && !hasStarted && status !== 'finished';
  }

  const loadPromise = loadTrack().catch(handleRejection);

  /** Resolves to null once the clip is loaded, or to the end reason if it has finished. */
  async function waitUntilLoaded() {
    await loadPromise;
    return status === 'finished' ? endReasonPromise : null;
  }

  return { play, pause, fadeOut, stop, waitUntilLoaded, isAudible, isFadingOut, isPreloadedFor };
}
