import { advanceClock } from '../../../test/advanceClock';
import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { flushPromises } from '../../../test/fakes/flushPromises';
import { ARIA_BATTER_KEY, startPlaybackGame } from '../../../test/startPlaybackGame';
import { localDataErased } from '../../store/storeActions';
import { scoreStepped } from '../game/activeGamesSlice';
import { goToNextBatter } from '../game/transport/transportCommands';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

/** Starts a game whose stored state is not read until `finishLoading` is called. */
async function startLoadingGame() {
  const storage = new FakeStorage();
  const getItem = storage.getItem.bind(storage);
  let resolveReads;
  const readsAllowed = new Promise(resolve => {
    resolveReads = resolve;
  });
  storage.getItem = key => readsAllowed.then(() => getItem(key));

  const game = await startPlaybackGame({ services: { storage } });
  function finishLoading() {
    resolveReads();
    return flushPromises();
  }
  return { ...game, finishLoading };
}

describe('publishing', () => {
  test('sends one message with the next sequenceNumber for a Next on the phone', async () => {
    const { watchConnection, pressPlay, dispatchAndWait } = await startPlaybackGame();
    await pressPlay();

    await dispatchAndWait(goToNextBatter());

    expect(watchConnection.publishedStates).toMatchObject([
      { sequenceNumber: 1, game: { batterName: 'Aria', isIntroPlaying: false } },
      { sequenceNumber: 2, game: { batterName: 'Aria', isIntroPlaying: true } },
      { sequenceNumber: 3, game: { batterName: 'Ben', isIntroPlaying: false } },
    ]);
  });

  test('sends nothing for a change that the watch does not show', async () => {
    const { watchConnection, dispatchAndWait } = await startPlaybackGame();

    await dispatchAndWait(scoreStepped({ teamId: 'team-1', field: 'usScore', step: 1 }));

    expect(watchConnection.publishedStates).toHaveLength(1);
  });

  test('sends the state again when the connection changes', async () => {
    const { watchConnection } = await startPlaybackGame();

    watchConnection.emitConnectionChange();

    expect(watchConnection.getLatestState()).toMatchObject({
      sequenceNumber: 2,
      game: { batterName: 'Aria' },
    });
  });

  test('uses a new launchId for each launch', async () => {
    const firstLaunch = await startPlaybackGame();
    const secondLaunch = await startPlaybackGame();

    expect(secondLaunch.watchConnection.getLatestState().launchId).not.toBe(
      firstLaunch.watchConnection.getLatestState().launchId,
    );
  });

  test('removes the player names from the watch when local data is erased', async () => {
    const { watchConnection, dispatchAndWait } = await startPlaybackGame();

    await dispatchAndWait(localDataErased());

    expect(watchConnection.getLatestState().game).toBeNull();
  });
});

describe('while storage is loading', () => {
  test('nothing is published', async () => {
    const { watchConnection } = await startLoadingGame();

    watchConnection.emitConnectionChange();

    expect(watchConnection.publishedStates).toEqual([]);
  });

  test.each([
    ['requestState', { batterName: 'Aria' }],
    ['next', { batterName: 'Ben' }],
    ['play', { isIntroPlaying: true }],
  ])('%s waits for the stored game', async (action, expectedGame) => {
    const { watchConnection, finishLoading } = await startLoadingGame();
    const replyPromise = watchConnection.deliverCommand(action, { batterKey: ARIA_BATTER_KEY });
    await flushPromises();

    await finishLoading();

    expect((await replyPromise).game).toMatchObject(expectedGame);
  });

  test('play expires if loading resumes after a suspension', async () => {
    const { watchConnection, finishLoading } = await startLoadingGame();
    const replyPromise = watchConnection.deliverCommand('play', { batterKey: ARIA_BATTER_KEY });

    advanceClock(60_000);
    await finishLoading();

    expect(await replyPromise).toMatchObject({
      game: { isIntroPlaying: false },
      commandResult: { errorMessage: 'Phone wasn’t ready. Try again.' },
    });
  });

  test('a read error is reported as such, not as "no game"', async () => {
    const { watchConnection, storage, finishLoading } = await startLoadingGame();
    const replyPromise = watchConnection.deliverCommand('requestState');

    jest.spyOn(console, 'warn').mockImplementation();
    storage.readError = new Error('EIO');
    await finishLoading();

    expect((await replyPromise).notice.title).toBe('Open Fanfare on your phone');
  });
});
