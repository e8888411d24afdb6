import { createEventEmitter } from '../../../src/utils/createEventEmitter';

export function createPreviewAppLifecycle() {
  const { addListener, emitEvent } = createEventEmitter();
  document.addEventListener('visibilitychange', () =>
    emitEvent({ isForeground: !document.hidden }),
  );
  return { addListener };
}
