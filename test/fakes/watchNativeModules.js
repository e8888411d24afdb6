import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Stand-ins for the native halves of the two watch libraries, whose JavaScript runs unmodified.

/** Follows WatchConnectivity.mm. The wire format is a WCSession dictionary. */
class FakeWatchConnectivityModule {
  resetState() {
    this.isReachable = true;
    this.applicationContext = null;
    this.sentDictionaries = [];
    this.pendingReplyIds = [];
    this.bufferedEvents = [];
    this.listenerCount = 0;
  }

  addListener() {
    this.listenerCount += 1;
    // The native flush is asynchronous, so it follows the JavaScript subscription.
    Promise.resolve().then(() =>
      this.bufferedEvents.splice(0).forEach(event => DeviceEventEmitter.emit(...event)),
    );
  }

  removeListeners(count) {
    this.listenerCount -= count;
  }

  async sendMessage(dictionary) {
    if (!this.isReachable) {
      throw new Error('WCErrorCodeNotReachable (7007)');
    }
    this.sentDictionaries.push(dictionary);
    return {};
  }

  replyToMessageWithId(messageId, dictionary) {
    if (this.pendingReplyIds.includes(messageId)) {
      this.sentDictionaries.push(dictionary);
    }
  }

  updateApplicationContext(dictionary) {
    this.applicationContext = dictionary;
  }

  emitNativeEvent(eventName, body) {
    if (this.listenerCount === 0) {
      this.bufferedEvents.push([eventName, body]);
    } else {
      DeviceEventEmitter.emit(eventName, body);
    }
  }

  deliverPayload(payload) {
    const id = `reply-${this.pendingReplyIds.length}`;
    this.pendingReplyIds.push(id);
    this.emitNativeEvent('WatchReceiveMessage', { payload, id });
  }

  listSentPayloads() {
    return this.sentDictionaries.map(dictionary => dictionary.payload);
  }
}

/** Follows the patched WearConnectivityMessageClient.java. The wire format is a JSON path. */
class FakeWearConnectivityModule {
  resetState() {
    this.isReachable = true;
    this.sentPaths = [];
  }

  sendMessage(message, onSent, onError) {
    if (this.isReachable) {
      this.sentPaths.push(JSON.stringify(message));
      onSent('message sent to client with nodeID: 1');
    } else {
      onError('sendMessage failed: none of 0 connectedNodes is nearby');
    }
  }

  deliverPayload(payload) {
    DeviceEventEmitter.emit('message', { event: 'message', payload });
  }

  listSentPayloads() {
    return this.sentPaths.map(path => JSON.parse(path).payload);
  }
}

export const appleWatchModule = new FakeWatchConnectivityModule();
export const wearModule = new FakeWearConnectivityModule();

NativeModules.WatchConnectivity = appleWatchModule;
NativeModules.WearConnectivity = wearModule;

beforeEach(() => {
  appleWatchModule.resetState();
  wearModule.resetState();
});

/** Creates the real adapter. Each library reads Platform.OS and its native module when it loads. */
export function createRealWatchConnection(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return require(`../../src/services/watchConnection.${platform}`).createWatchConnection();
}
