import { createEventEmitter } from '../../../src/utils/createEventEmitter';

const PROGRESS_INTERVAL_MS = 50;
const REMOTE_COMMANDS = {
  play: 'play',
  pause: 'pause',
  stop: 'stop',
  nexttrack: 'next',
  previoustrack: 'previous',
};

/**
 * Mirrors src/services/audioPlayer.js on an audio element. As on a phone, `load` and `seekTo`
 * resolve before they complete, and clipping and fading are left to the playback controller.
 */
export function createPreviewAudioPlayer() {
  const audio = new Audio();
  const { addListener, emitEvent } = createEventEmitter();
  let playWhenReady = false;
  let progressTimer;

  function playIfReady() {
    if (playWhenReady && audio.readyState >= audio.HAVE_FUTURE_DATA && !audio.seeking) {
      // `play` rejects when a later pause or load interrupts it. Bad files emit 'error'.
      audio.play().catch(() => {});
    }
  }

  function startProgressEvents() {
    clearInterval(progressTimer);
    progressTimer = setInterval(() => {
      emitEvent({ type: 'progress', positionSec: audio.currentTime });
    }, PROGRESS_INTERVAL_MS);
  }

  async function pause() {
    playWhenReady = false;
    audio.pause();
    clearInterval(progressTimer);
  }

  async function updateMetadata(metadata) {
    navigator.mediaSession.metadata = new MediaMetadata(metadata);
  }

  audio.addEventListener('canplay', playIfReady);
  audio.addEventListener('seeked', playIfReady);
  audio.addEventListener('ended', () => emitEvent({ type: 'ended' }));
  audio.addEventListener('error', () => emitEvent({ type: 'error' }));
  Object.entries(REMOTE_COMMANDS).forEach(([action, command]) => {
    navigator.mediaSession.setActionHandler(action, () => {
      emitEvent({ type: 'remoteCommand', command });
    });
  });

  return {
    addListener,
    pause,
    updateMetadata,
    async load({ url, ...metadata }) {
      audio.src = url;
      await updateMetadata(metadata);
    },
    async seekTo(positionSec) {
      audio.currentTime = positionSec;
    },
    async setVolume(volume) {
      audio.volume = volume;
    },
    async play() {
      playWhenReady = true;
      playIfReady();
      startProgressEvents();
    },
    async reset() {
      pause();
      audio.removeAttribute('src');
      audio.load();
      navigator.mediaSession.metadata = null;
    },
  };
}
