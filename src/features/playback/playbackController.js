import { createEventEmitter } from '../../utils/createEventEmitter';
import { createClipPlayback } from './clipPlayback';
import { createLatencyEstimator } from './latencyEstimator';
import { createPlaybackPhases } from './playbackPhases';
import { createPlaybackSequence } from './playbackSequence';
import { IDLE_PLAYBACK, isTeamMusicSource } from './playbackSlice';

/**
 * @typedef {object} PlaybackRequest Needs `announcementText`, `track` or both.
 * @property {'intro' | 'preGame' | 'between' | 'preview'} source
 * @property {string} [playerId]
 * @property {string} [previewId]
 * @property {?string} announcementText
 * @property {?object} track The result of `buildTrack`.
 * @property {{title: string, artist: string}} metadata Shown on the lock screen.
 * @property {(endReason: string) => void} onEnd Receives 'completed', 'stopped', 'cancelled',
 *   'songMissing', 'speechFailed', 'sessionRefused' or 'playerFailed'.
 * @property {(endReason?: string) => void} [onPhaseEnd] Called after each phase but the last.
 */

function getMode(source, { phase, isPaused }) {
  if (isPaused) {
    return 'paused';
  }
  if (isTeamMusicSource(source)) {
    return 'teamMusic';
  }
  return phase === 'clip' ? 'playingClip' : 'announcing';
}

/** Owns all audio in the app and plays one PlaybackRequest at a time. */
export function createPlaybackController({ audioPlayer, backgroundAudio, textToSpeech }) {
  const latencyEstimator = createLatencyEstimator();
  const dependencies = { audioPlayer, backgroundAudio, textToSpeech, latencyEstimator };
  const stateEmitter = createEventEmitter();
  const positionEmitter = createEventEmitter();
  let activePlayback = null; // { request, sequence }
  let upcomingRequest = null;
  let clipPlayback = null;
  let isReleased = true;

  function getState() {
    if (!activePlayback) {
      return IDLE_PLAYBACK;
    }
    const { source, track, playerId = null, previewId = null } = activePlayback.request;
    const status = activePlayback.sequence.getStatus();
    const mode = getMode(source, status);
    const clipId = track?.clip.id ?? null;
    return { mode, source, phase: status.phase, playerId, clipId, previewId };
  }

  const emitState = () => stateEmitter.emitEvent(getState());

  function loadRequest(request) {
    isReleased = false;
    if (clipPlayback?.isPreloadedFor(request)) {
      return;
    }
    clipPlayback?.stop();
    if (request.track) {
      clipPlayback = createClipPlayback(request, dependencies, positionEmitter.emitEvent);
    } else {
      clipPlayback = null;
      audioPlayer.updateMetadata(request.metadata);
    }
  }

  const isBusy = () => activePlayback !== null || Boolean(clipPlayback?.isFadingOut());

  function preloadUpcomingRequest() {
    if (upcomingRequest && !isBusy()) {
      loadRequest(upcomingRequest);
    }
  }

  function endActiveRequest(endReason) {
    if (activePlayback) {
      const { request, sequence } = activePlayback;
      activePlayback = null;
      sequence.cancel();
      emitState();
      request.onEnd(endReason);
    }
    preloadUpcomingRequest();
  }

  function cutAudio(endReason) {
    if (isBusy()) {
      clipPlayback?.stop();
      endActiveRequest(endReason);
    }
  }

  /** Replaces whatever is playing. Resolves to null once started, or to a failure reason. */
  async function start(request) {
    activePlayback?.sequence.cancel();
    loadRequest(request);
    const phases = createPlaybackPhases(request, clipPlayback, dependencies);
    const sequence = createPlaybackSequence(phases, dependencies, {
      onChange: emitState,
      onPhaseEnd: request.onPhaseEnd,
      onEnd: endActiveRequest,
    });
    activePlayback = { request, sequence };
    return sequence.play({ onSessionRefused: () => cutAudio('sessionRefused') });
  }

  function pause() {
    // No screen can resume a preview, so pausing ends it.
    if (activePlayback && activePlayback.request.source !== 'preview') {
      activePlayback.sequence.pause();
    } else {
      cutAudio('cancelled');
    }
  }

  /** Pauses or resumes. Resolves like `start`; a refused resume stays paused. */
  async function togglePause() {
    if (getState().mode === 'paused') {
      return activePlayback.sequence.play({ onSessionRefused: pause });
    }
    pause();
    return null;
  }

  /** Cuts speech and fades music out. A second call during the fade cuts the music too. */
  function stop() {
    if (activePlayback && clipPlayback?.isAudible()) {
      clipPlayback.fadeOut().then(preloadUpcomingRequest);
      endActiveRequest('stopped');
    } else {
      cutAudio('stopped');
    }
  }

  /** Sets the request, or null, that is kept loaded whenever nothing is playing. */
  function setUpcomingRequest(request) {
    upcomingRequest = request;
    preloadUpcomingRequest();
  }

  /** Removes the lock-screen controls and returns audio to other apps, unless still needed. */
  async function releaseAudio() {
    if (activePlayback || upcomingRequest || isReleased) {
      return;
    }
    isReleased = true;
    clipPlayback?.stop();
    await audioPlayer.reset();
    if (isReleased) {
      backgroundAudio.deactivateAudioSession();
    }
  }

  return {
    start,
    pause,
    togglePause,
    stop,
    cancel: () => cutAudio('cancelled'),
    setUpcomingRequest,
    releaseAudio,
    getState,
    isActiveRequest: request => activePlayback?.request === request,
    addStateListener: stateEmitter.addListener,
    addPositionListener: positionEmitter.addListener,
  };
}
