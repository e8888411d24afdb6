import { flushPromises } from '../../test/fakes/flushPromises';
import {
  appleWatchModule,
  createRealWatchConnection,
  wearModule,
} from '../../test/fakes/watchNativeModules';

let unsubscribe;

function recordEvents(platform) {
  const events = [];
  unsubscribe = createRealWatchConnection(platform).addListener(event => events.push(event));
  return events;
}

afterEach(() => {
  unsubscribe?.();
  jest.restoreAllMocks();
});

describe.each([
  ['ios', appleWatchModule],
  ['android', wearModule],
])('on %s', (platform, nativeModule) => {
  test('emits a watch message as a command', () => {
    const events = recordEvents(platform);

    nativeModule.deliverPayload('command');

    expect(events).toMatchObject([{ type: 'command', payload: 'command' }]);
  });

  test('sends the reply to the watch', () => {
    const events = recordEvents(platform);
    nativeModule.deliverPayload('command');

    events[0].sendReply('reply');

    expect(nativeModule.listSentPayloads()).toEqual(['reply']);
  });

  test('logs no warning when the watch is unreachable', async () => {
    const warnSpy = jest.spyOn(console, 'warn');
    nativeModule.isReachable = false;

    createRealWatchConnection(platform).publishState('state');
    await flushPromises();

    expect(warnSpy).not.toHaveBeenCalled();
  });

  test('emits nothing after unsubscribe', () => {
    const events = recordEvents(platform);

    unsubscribe();
    nativeModule.deliverPayload('command');

    expect(events).toEqual([]);
  });
});

test('ios stores the state as application context for a closed watch app', () => {
  appleWatchModule.isReachable = false;

  createRealWatchConnection('ios').publishState('state');

  expect(appleWatchModule.applicationContext).toEqual({ payload: 'state' });
});

test('ios emits the command that launched the app', async () => {
  appleWatchModule.deliverPayload('command');

  const events = recordEvents('ios');
  await flushPromises();

  expect(events).toMatchObject([{ type: 'command', payload: 'command' }]);
});

test('ios emits connectionChange when reachability changes', () => {
  const events = recordEvents('ios');

  appleWatchModule.emitNativeEvent('WatchReachabilityChanged', { reachability: true });

  expect(events).toEqual([{ type: 'connectionChange' }]);
});

test('android sends the path that PhoneConnection.kt parses', () => {
  createRealWatchConnection('android').publishState('state');

  expect(wearModule.sentPaths).toEqual(['{"payload":"state","event":"message"}']);
});
