import { flushPromises } from './flushPromises';

/** A speech engine whose utterance lasts until `finishUtterance` or `failUtterance`. */
export class FakeTextToSpeech {
  /** The `text` of every `speak` call. */
  spokenTexts = [];
  isPaused = false;
  utterance = null;

  speak(text) {
    this.stop();
    this.spokenTexts.push(text);
    return new Promise((resolve, reject) => {
      this.utterance = { text, resolve, reject };
    });
  }

  pause() {
    this.isPaused = this.utterance !== null;
  }

  resume() {
    this.isPaused = false;
  }

  stop() {
    this.utterance?.resolve();
    this.utterance = null;
    this.isPaused = false;
  }

  // Test controls

  /** Returns the text being spoken, or null while silent or paused. */
  getAudibleText() {
    return this.utterance && !this.isPaused ? this.utterance.text : null;
  }

  async finishUtterance() {
    await flushPromises();
    this.stop();
    await flushPromises();
  }

  async failUtterance() {
    await flushPromises();
    this.utterance?.reject(new Error('Speech synthesis failed'));
    this.stop();
    await flushPromises();
  }
}
