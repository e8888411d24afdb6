import { advanceClock } from '../../../test/advanceClock';
import { buildCommandPayload } from '../../../test/fakes/FakeWatchConnection';
import { startApplication } from '../../../test/startApplication';
import { ARIA_BATTER_KEY, startPlaybackGame } from '../../../test/startPlaybackGame';
import { goToNextBatter, playTeamMusic } from '../game/transport/transportCommands';

jest.useFakeTimers();

const STOP_FADE_MS = 300;

/** Presses a second after the previous command, so that it is never a double tap. */
function pressWatchButton({ watchConnection }, action, overrides) {
  advanceClock(1000);
  return watchConnection.deliverCommand(action, overrides);
}

describe('play and pause', () => {
  test('play replies with the playing state', async () => {
    const game = await startPlaybackGame();

    const reply = await pressWatchButton(game, 'play', { commandId: 'command-1' });

    expect(reply).toMatchObject({
      game: { isIntroPlaying: true },
      commandResult: { commandId: 'command-1', errorMessage: null },
    });
  });

  test.each([
    [['play', 'pause'], 'paused'],
    [['play', 'pause', 'play'], 'playingClip'],
    [['play', 'play'], 'playingClip'],
    [['pause'], 'idle'],
  ])('%j leaves mode %s', async (actions, expectedMode) => {
    const game = await startPlaybackGame({ batterName: 'Ben' });

    for (const action of actions) {
      await pressWatchButton(game, action);
    }

    expect(game.getPlayback().mode).toBe(expectedMode);
  });

  test('a failure on the phone is returned as errorMessage', async () => {
    const game = await startPlaybackGame({ batterName: 'Dev' });

    const reply = await pressWatchButton(game, 'play');

    expect(reply.commandResult.errorMessage).toBe('Nothing to play');
  });
});

describe.each(['play', 'next'])('%s', action => {
  test('is rejected for a batter who is no longer up', async () => {
    const game = await startPlaybackGame();
    await game.dispatchAndWait(goToNextBatter());

    const reply = await pressWatchButton(game, action, { batterKey: ARIA_BATTER_KEY });

    expect(reply).toMatchObject({
      game: { batterName: 'Ben', isIntroPlaying: false },
      commandResult: { errorMessage: 'Ben is up now' },
    });
  });

  test('is rejected on a tier without watch control', async () => {
    const game = await startPlaybackGame({ tier: 'free' });
    const stateBefore = game.store.getState();

    const reply = await pressWatchButton(game, action, { batterKey: ARIA_BATTER_KEY });

    expect(reply.commandResult.errorMessage).toBe('Watch control needs Pro');
    expect(game.store.getState()).toBe(stateBefore);
  });
});

describe('stop', () => {
  test.each([
    ['with an outdated batterKey', 'allstar'],
    ['on a tier without watch control', 'free'],
  ])('silences the phone %s', async (_condition, tier) => {
    const game = await startPlaybackGame({ tier });
    await game.dispatchAndWait(playTeamMusic('preGame'));

    await pressWatchButton(game, 'stop', { batterKey: 'outdated' });
    await game.backgroundAudio.advanceTime(STOP_FADE_MS);

    expect(game.listAudibleSources()).toEqual([]);
  });

  test('is accepted with no game', async () => {
    const { services } = await startApplication();

    const reply = await pressWatchButton(services, 'stop');

    expect(reply.commandResult.errorMessage).toBeNull();
  });
});

describe('a repeated commandId', () => {
  test('is not executed again', async () => {
    const game = await startPlaybackGame();
    await pressWatchButton(game, 'play', { commandId: 'command-1' });
    await pressWatchButton(game, 'pause');

    await pressWatchButton(game, 'play', { commandId: 'command-1' });

    expect(game.getPlayback().mode).toBe('paused');
  });

  test('gets the first result, also while that is pending', async () => {
    const game = await startPlaybackGame();
    const pressNext = () => pressWatchButton(game, 'next', { commandId: 'command-1' });

    const [, repeatReply] = await Promise.all([pressNext(), pressNext()]);

    expect(repeatReply).toMatchObject({
      game: { batterName: 'Ben' },
      commandResult: { errorMessage: null },
    });
  });
});

const buildNextPayload = overrides =>
  buildCommandPayload({ action: 'next', batterKey: ARIA_BATTER_KEY, ...overrides });

test.each([
  ['no payload', undefined],
  ['truncated JSON', '{"action":"next"'],
  ['JSON null', 'null'],
  ['a JSON array', '["next"]'],
  ['another protocolVersion', buildNextPayload({ protocolVersion: 2 })],
  ['no commandId', buildNextPayload({ commandId: undefined })],
  ['a numeric commandId', buildNextPayload({ commandId: 1 })],
  ['an unknown action', buildNextPayload({ action: 'previous' })],
  ['no batterKey', buildNextPayload({ batterKey: undefined })],
])('a command with %s is rejected and changes nothing', async (_defect, payload) => {
  const { store, watchConnection } = await startPlaybackGame();
  const stateBefore = store.getState();

  const reply = await watchConnection.deliverPayload(payload);

  expect(reply.commandResult.errorMessage).toEqual(expect.any(String));
  expect(store.getState()).toBe(stateBefore);
});
