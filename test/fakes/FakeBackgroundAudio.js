import { createEventEmitter } from '../../src/utils/createEventEmitter';
import { flushPromises } from './flushPromises';

/** An audio session whose native delays elapse only in `advanceTime`. */
export class FakeBackgroundAudio {
  /** Set to false to refuse activation, as a phone does during a call. */
  isSessionAvailable = true;
  isSessionActive = false;
  hasBackgroundTask = false;
  isForegroundServiceRunning = false;
  currentTimeMs = 0;
  pendingDelays = new Set();
  emitter = createEventEmitter();

  addListener(listener) {
    return this.emitter.addListener(listener);
  }

  async activateAudioSession() {
    this.isSessionActive = this.isSessionAvailable;
    this.hasBackgroundTask = this.isSessionAvailable;
    return this.isSessionActive;
  }

  deactivateAudioSession() {
    this.isSessionActive = false;
  }

  endBackgroundTask() {
    this.hasBackgroundTask = false;
  }

  startForegroundService() {
    this.isForegroundServiceRunning = true;
  }

  stopForegroundService() {
    this.isForegroundServiceRunning = false;
  }

  waitForDelay(delayMs) {
    return new Promise(resolve => {
      this.pendingDelays.add({ deadlineMs: this.currentTimeMs + delayMs, resolve });
    });
  }

  // Test controls

  /** `advanceTime(300)` completes the gap after an announcement, or the fade after Stop. */
  async advanceTime(durationMs) {
    this.currentTimeMs += durationMs;
    for (const delay of this.pendingDelays) {
      if (delay.deadlineMs <= this.currentTimeMs) {
        this.pendingDelays.delete(delay);
        delay.resolve();
      }
    }
    await flushPromises();
  }

  /** Reports a call ('focusLost') or a speaker disconnect ('outputDisconnected'). */
  async interruptAudio(reason = 'focusLost') {
    this.emitter.emitEvent(reason);
    await flushPromises();
  }
}
