import { Platform } from 'react-native';
import Tts from 'react-native-tts';

import { removeSpeechMarkup } from './textToSpeechMarkup';
import { findAnnouncerVoice } from './textToSpeechVoice';

// A stadium announcer is slower and deeper than the defaults, which are 0.5 and 1.
const ANNOUNCER_RATE = 0.45;
const ANNOUNCER_PITCH = 0.9;

async function configureEngine() {
  await Tts.getInitStatus();
  await Tts.setDefaultRate(ANNOUNCER_RATE);
  await Tts.setDefaultPitch(ANNOUNCER_PITCH);
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
  const voice = findAnnouncerVoice(await Tts.voices(), deviceLocale);
  if (voice) {
    await Tts.setDefaultVoice(voice.id);
  }
}

function stopEngine() {
  // This rejects only when there is no engine, and so no speech to stop.
  Tts.stop(false).catch(() => {});
}

/**
 * Speaks one text at a time. `speak` resolves when the text has been spoken or stopped, and
 * rejects when the engine fails.
 *
 * Android's engine cannot pause, so `pause` stops it and `resume` speaks the remaining text from
 * the start of the interrupted word. iOS does the same, so that a name is never split in two.
 */
export function createTextToSpeech() {
  // Without configuration the engine uses its default voice. Without an engine, `Tts.speak` rejects.
  const configurationPromise = configureEngine().catch(() => {});
  let speech = null; // { remainingText, resolve, reject }
  let utterance = null; // { text, id }, or null while paused

  function settleSpeech(error) {
    if (error) {
      speech.reject(error);
    } else {
      speech?.resolve();
    }
    speech = null;
    utterance = null;
  }

  async function startUtterance() {
    const startedUtterance = { text: speech.remainingText, id: null };
    utterance = startedUtterance;
    await configurationPromise;
    try {
      if (utterance === startedUtterance) {
        startedUtterance.id = await Tts.speak(startedUtterance.text);
      }
    } catch (error) {
      if (utterance === startedUtterance) {
        settleSpeech(error);
      }
    }
  }

  function pause() {
    if (utterance) {
      utterance = null;
      stopEngine();
    }
  }

  function stop() {
    pause();
    settleSpeech();
  }

  function addUtteranceListener(eventName, listener) {
    Tts.addEventListener(eventName, event => {
      if (utterance?.id === event.utteranceId) {
        listener(event);
      }
    });
  }

  // 'tts-cancel' is not used: Android derives utteranceId from the text, so the late cancel of a
  // stopped announcement cannot be told from a cancel of its repeat.
  addUtteranceListener('tts-finish', () => settleSpeech());
  addUtteranceListener('tts-progress', event => {
    const wordIndex = Platform.OS === 'ios' ? event.location : event.start;
    speech.remainingText = utterance.text.slice(wordIndex);
  });
  if (Platform.OS === 'android') {
    addUtteranceListener('tts-error', ({ utteranceId }) => {
      settleSpeech(new Error(`Speech synthesis failed for utteranceId ${utteranceId}`));
    });
  }

  return {
    speak(text) {
      stop();
      return new Promise((resolve, reject) => {
        speech = { remainingText: removeSpeechMarkup(text), resolve, reject };
        startUtterance();
      });
    },
    pause,
    resume() {
      if (speech && !utterance) {
        startUtterance();
      }
    },
    stop,
  };
}
