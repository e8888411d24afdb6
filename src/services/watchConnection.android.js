import { sendMessage, watchEvents } from 'react-native-wear-connectivity';

// Delivery fails whenever no watch is in range; the watch requests the state when it returns.
function ignoreDeliveryResult() {}

function sendPayload(payload) {
  sendMessage({ payload }, ignoreDeliveryResult, ignoreDeliveryResult);
}

/**
 * Wear OS link. The library sends `{"event": "message", "payload": <JSON text>}` as the
 * MessageClient path. It has no reply channel, so a reply is an ordinary message.
 */
export function createWatchConnection() {
  return {
    addListener: listener =>
      watchEvents.addListener('message', ({ payload }) =>
        listener({ type: 'command', payload, sendReply: sendPayload }),
      ),
    publishState: sendPayload,
  };
}
