import { PROTOCOL_VERSION } from '../../src/features/watch/watchProtocol';
import { createEventEmitter } from '../../src/utils/createEventEmitter';
import { createId } from '../../src/utils/createId';
import { flushPromises } from './flushPromises';

/** Encodes a command as the watch apps do, with a new commandId unless `fields` has one. */
export const buildCommandPayload = fields =>
  JSON.stringify({ protocolVersion: PROTOCOL_VERSION, commandId: createId(), ...fields });

export class FakeWatchConnection {
  /** Parsed messages from `publishState`, oldest first. */
  publishedStates = [];

  #emitter = createEventEmitter();

  addListener = this.#emitter.addListener;

  publishState(payload) {
    this.publishedStates.push(JSON.parse(payload));
  }

  getLatestState() {
    return this.publishedStates.at(-1);
  }

  /** Delivers `payload` to the phone, and resolves with the phone's parsed reply. */
  async deliverPayload(payload) {
    const replyPayload = await new Promise(sendReply =>
      this.#emitter.emitEvent({ type: 'command', payload, sendReply }),
    );
    await flushPromises();
    return JSON.parse(replyPayload);
  }

  /** Delivers a command for the batter that the watch shows. */
  deliverCommand(action, overrides) {
    const batterKey = this.getLatestState()?.game?.batterKey;
    return this.deliverPayload(buildCommandPayload({ action, batterKey, ...overrides }));
  }

  emitConnectionChange() {
    this.#emitter.emitEvent({ type: 'connectionChange' });
  }
}
