import { createEventEmitter } from '../../src/utils/createEventEmitter';
import { flushPromises } from './flushPromises';

const PROGRESS_INTERVAL_MS = 50;

/** An audio player whose position moves only in `advancePlayback`. */
export class FakeAudioPlayer {
  url = null;
  metadata = null;
  positionSec = 0;
  volume = 1;
  isPlaying = false;
  /** One `{url, startSec, endSec, volume}` for each 50 ms that has been played. */
  playedFrames = [];
  emitter = createEventEmitter();

  addListener(listener) {
    return this.emitter.addListener(listener);
  }

  // Like the device player, `load` keeps the play state and the volume.
  async load({ url, ...metadata }) {
    this.url = url;
    this.metadata = metadata;
    this.positionSec = 0;
  }

  async updateMetadata(metadata) {
    this.metadata = metadata;
  }

  async seekTo(positionSec) {
    this.positionSec = positionSec;
  }

  async setVolume(volume) {
    this.volume = volume;
  }

  async play() {
    this.isPlaying = true;
  }

  async pause() {
    this.isPlaying = false;
  }

  async reset() {
    this.isPlaying = false;
    this.url = null;
    this.metadata = null;
  }

  // Test controls

  /** Returns `{url, positionSec, volume}`, or null while silent. */
  getAudibleTrack() {
    const { url, positionSec, volume } = this;
    return this.isPlaying ? { url, positionSec, volume } : null;
  }

  /** Plays for `durationSec`, or until paused, with a progress event every 50 ms. */
  async advancePlayback(durationSec) {
    await flushPromises();
    const frameCount = Math.round((durationSec * 1000) / PROGRESS_INTERVAL_MS);
    for (let index = 0; index < frameCount && this.isPlaying; index++) {
      const { url, positionSec: startSec, volume } = this;
      this.positionSec = Math.round(startSec * 1000 + PROGRESS_INTERVAL_MS) / 1000;
      this.playedFrames.push({ url, startSec, endSec: this.positionSec, volume });
      this.emitter.emitEvent({ type: 'progress', positionSec: this.positionSec });
    }
    await flushPromises();
  }

  /** `command` is 'play', 'pause', 'togglePlayPause', 'stop', 'next' or 'previous'. */
  pressRemoteButton(command) {
    return this.emitEvent({ type: 'remoteCommand', command });
  }

  /** Reports that the loaded file cannot be decoded. */
  failPlayback() {
    return this.emitEvent({ type: 'error' });
  }

  async emitEvent(event) {
    this.emitter.emitEvent(event);
    await flushPromises();
  }
}
