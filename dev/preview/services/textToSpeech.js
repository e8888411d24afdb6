import { removeSpeechMarkup } from '../../../src/services/textToSpeechMarkup';

const CAPTION_MS_PER_CHARACTER = 60;

function findOfflineVoice() {
  const voices = speechSynthesis
    .getVoices()
    .filter(voice => voice.localService && voice.lang.startsWith('en'));
  return voices.find(voice => voice.default) ?? voices[0];
}

function startBrowserSpeech(text, voice, onEnd) {
  const utterance = new SpeechSynthesisUtterance(removeSpeechMarkup(text));
  Object.assign(utterance, { voice, rate: 0.9, pitch: 0.9, onend: onEnd, onerror: onEnd });
  // The paused state outlives `cancel`.
  speechSynthesis.resume();
  speechSynthesis.speak(utterance);

  return {
    pause: () => speechSynthesis.pause(),
    resume: () => speechSynthesis.resume(),
    cancel() {
      Object.assign(utterance, { onend: null, onerror: null });
      speechSynthesis.cancel();
    },
  };
}

function startTimedCaption(text, onEnd) {
  const captionElement = window.top.document.getElementById('speech-caption');
  let remainingMs = text.length * CAPTION_MS_PER_CHARACTER;
  let deadlineMs;
  let timer = null;

  function resume() {
    if (timer === null) {
      deadlineMs = Date.now() + remainingMs;
      timer = setTimeout(onEnd, remainingMs);
    }
  }

  function pause() {
    if (timer !== null) {
      remainingMs = deadlineMs - Date.now();
      clearTimeout(timer);
      timer = null;
    }
  }

  captionElement.textContent = text;
  resume();

  return {
    pause,
    resume,
    cancel() {
      pause();
      captionElement.textContent = '';
    },
  };
}

/** Speaks with the browser's voice, or shows a timed caption where the browser has none. */
export function createPreviewTextToSpeech() {
  let speech = null;
  let resolveUtterance;

  function stop() {
    speech?.cancel();
    speech = null;
    resolveUtterance?.();
  }

  // Browsers load their voices in the background after the first request for them.
  findOfflineVoice();

  return {
    speak(text) {
      stop();
      const voice = findOfflineVoice();
      speech = voice ? startBrowserSpeech(text, voice, stop) : startTimedCaption(text, stop);
      return new Promise(resolve => {
        resolveUtterance = resolve;
      });
    },
    pause: () => speech?.pause(),
    resume: () => speech?.resume(),
    stop,
  };
}
