import { buildCommandPayload } from '../fakes/FakeWatchConnection';
import { flushPromises } from '../fakes/flushPromises';
import {
  appleWatchModule,
  createRealWatchConnection,
  wearModule,
} from '../fakes/watchNativeModules';
import { startApplication } from '../startApplication';
import { startPlaybackGame } from '../startPlaybackGame';

// No test here mounts a screen or advances a timer, as on a locked phone.
jest.useFakeTimers();

describe.each([
  ['ios', appleWatchModule],
  ['android', wearModule],
])('acceptance check 10, watch during phone lock, on %s', (platform, nativeModule) => {
  const listWatchStates = () => nativeModule.listSentPayloads().map(payload => JSON.parse(payload));
  const getWatchState = () => listWatchStates().at(-1);

  async function startLockedGame() {
    const watchConnection = createRealWatchConnection(platform);
    const game = await startPlaybackGame({ services: { watchConnection } });
    game.appLifecycle.emitEvent({ isForeground: false });
    return game;
  }

  async function pressWatchButton(action) {
    const { batterKey } = getWatchState().game;
    nativeModule.deliverPayload(buildCommandPayload({ action, batterKey }));
    await flushPromises();
  }

  async function restartPhoneApp({ stopApplication, storage }) {
    stopApplication();
    nativeModule.resetState();
    const watchConnection = createRealWatchConnection(platform);
    await startApplication({ services: { storage, watchConnection } });
  }

  test('Next on the watch advances the phone', async () => {
    const game = await startLockedGame();

    await pressWatchButton('next');

    expect(game.getBatterName()).toBe('Ben');
  });

  test('the watch shows the new batter, and never a notice', async () => {
    await startLockedGame();

    await pressWatchButton('next');

    expect(getWatchState().game).toMatchObject({ batterName: 'Ben', batterLabel: 'AT BAT · #2' });
    expect(listWatchStates().filter(state => state.notice)).toEqual([]);
  });

  test('Play on the watch starts the intro', async () => {
    const game = await startLockedGame();

    await pressWatchButton('play');

    expect(game.listAudibleSources()).toEqual([expect.stringContaining('Aria')]);
  });

  test('the first message after a restart shows the batter that the watch advanced to', async () => {
    const game = await startLockedGame();
    await pressWatchButton('next');

    await restartPhoneApp(game);

    expect(listWatchStates()[0].game.batterName).toBe('Ben');
  });
});
