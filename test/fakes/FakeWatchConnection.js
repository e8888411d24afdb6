import { createEventEmitter } from '../../src/utils/createEventEmitter';

export class FakeWatchConnection {
  /** Parsed messages from `publishState`, oldest first. */
  publishedStates = [];

  #emitter = createEventEmitter();

  addListener = this.#emitter.addListener;

  publishState(payload) {
    this.publishedStates.push(JSON.parse(payload));
  }

  /** Delivers `payload` as a watch would, and resolves with the phone's parsed reply. */
  receiveCommand(payload) {
    return new Promise(resolve => {
      const sendReply = replyPayload => resolve(JSON.parse(replyPayload));
      this.#emitter.emitEvent({ type: 'command', payload, sendReply });
    });
  }

  emitConnectionChange() {
    this.#emitter.emitEvent({ type: 'connectionChange' });
  }
}
