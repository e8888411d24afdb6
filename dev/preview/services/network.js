import { createEventEmitter } from '../../../src/utils/createEventEmitter';

export function createPreviewNetwork() {
  const { addListener, emitEvent } = createEventEmitter();
  window.addEventListener('online', () => emitEvent({ isConnected: true }));
  window.addEventListener('offline', () => emitEvent({ isConnected: false }));
  return { addListener };
}
