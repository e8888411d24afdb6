import {
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

// Delivery fails whenever the watch app is closed; it requests the state when it opens.
function ignoreDeliveryResult() {}

/** Apple Watch link. Each WCSession dictionary has one field, `payload`, holding JSON text. */
export function createWatchConnection() {
  return {
    addListener(listener) {
      // The first subscription flushes the library's buffer, which holds the command that
      // launched the app, so `message` comes first.
      const unsubscribeFunctions = [
        watchEvents.addListener('message', (message, reply) =>
          listener({
            type: 'command',
            payload: message.payload,
            sendReply: payload => reply({ payload }),
          }),
        ),
        watchEvents.addListener('reachability', () => listener({ type: 'connectionChange' })),
      ];
      return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },

    publishState(payload) {
      // A message reaches an open watch app at once; the context waits for a closed one.
      sendMessage({ payload }, ignoreDeliveryResult, ignoreDeliveryResult);
      updateApplicationContext({ payload });
    },
  };
}
