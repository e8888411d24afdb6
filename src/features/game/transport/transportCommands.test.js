import { advanceClock } from '../../../../test/advanceClock';
import { deferNextCall } from '../../../../test/deferNextCall';
import { flushPromises } from '../../../../test/fakes/flushPromises';
import { startPlaybackGame } from '../../../../test/startPlaybackGame';
import { endGame } from '../gameCommands';
import {
  goToNextBatter,
  goToPreviousBatter,
  jumpToBatter,
  playTeamMusic,
  stopPlayback,
  toggleIntro,
} from './transportCommands';

jest.useFakeTimers();

describe('Stop', () => {
  async function startStopFade() {
    const game = await startPlaybackGame({ batterName: 'Ben' });
    await game.pressPlay();
    await game.dispatchAndWait(stopPlayback());
    await game.audioPlayer.advancePlayback(0.15);
    return game;
  }

  test('cuts speech, and the clip never starts', async () => {
    const game = await startPlaybackGame();
    await game.pressPlay();
    await game.dispatchAndWait(stopPlayback());
    await game.backgroundAudio.advanceTime(300);
    expect(game.listAudibleSources()).toEqual([]);
  });

  test('is idle at once while music fades over 0.3 s', async () => {
    const game = await startStopFade();
    expect(game.getPlayback().mode).toBe('idle');
    expect(game.audioPlayer.getAudibleTrack().volume).toBeCloseTo(0.5);
    await game.backgroundAudio.advanceTime(300);
    expect(game.listAudibleSources()).toEqual([]);
  });

  test.each([
    ['Stop', stopPlayback],
    ['Next', goToNextBatter],
    ['Back', goToPreviousBatter],
  ])('%s cuts the fade', async (_name, createCommand) => {
    const game = await startStopFade();
    await game.dispatchAndWait(createCommand());
    expect(game.listAudibleSources()).toEqual([]);
  });

  test('Play during the fade restarts the clip, and the old fade does not end it', async () => {
    const game = await startStopFade();
    await game.pressPlay();
    await game.backgroundAudio.advanceTime(300);
    expect(game.audioPlayer.getAudibleTrack()).toMatchObject({ positionSec: 10, volume: 1 });
  });
});

describe('lineup commands', () => {
  test.each([
    ['Next', goToNextBatter(), 'Ben'],
    ['Back', goToPreviousBatter(), 'Dev'],
    ['a jump', jumpToBatter('player-3'), 'Cleo'],
  ])('%s cuts the intro, moves and waits for Play', async (_name, command, expectedName) => {
    const game = await startPlaybackGame();
    await game.pressPlay();
    await game.dispatchAndWait(command);
    await game.backgroundAudio.advanceTime(300);
    expect(game.getBatterName()).toBe(expectedName);
    expect(game.listAudibleSources()).toEqual([]);
  });

  test('Play right after Next waits for the pending load', async () => {
    const game = await startPlaybackGame();
    game.store.dispatch(goToNextBatter());
    await game.store.dispatch(toggleIntro());
    expect(game.audioPlayer.getAudibleTrack()).toMatchObject({
      url: 'library://ben',
      positionSec: 10,
    });
  });

  test('a late load reply for the previous batter does not seek the current clip', async () => {
    const game = await startPlaybackGame();
    const sendLateReply = deferNextCall(jest.spyOn(game.audioPlayer, 'load'));
    await game.dispatchAndWait(goToNextBatter());
    await game.dispatchAndWait(goToPreviousBatter());

    sendLateReply();
    await flushPromises();

    expect(game.audioPlayer).toMatchObject({ url: 'library://aria', positionSec: 42 });
  });

  test('Play skips a batter with nothing to play, by name, without playing the next', async () => {
    const game = await startPlaybackGame({ batterName: 'Dev' });
    await game.pressPlay();
    expect(game.getToast()).toEqual({
      title: 'Nothing to play',
      message: expect.stringContaining('Dev'),
    });
    expect(game.getBatterName()).toBe('Aria');
    expect(game.listAudibleSources()).toEqual([]);
  });

  test('a command with no opened game resolves to an errorMessage', async () => {
    const game = await startPlaybackGame();
    await game.dispatchAndWait(endGame('team-1'));
    expect(await game.pressPlay()).toEqual({ errorMessage: 'Start a game on your phone' });
  });
});

describe('double taps', () => {
  async function sendTwice(createCommand, intervalMs) {
    const game = await startPlaybackGame();
    await game.dispatchAndWait(createCommand());
    advanceClock(intervalMs);
    await game.dispatchAndWait(createCommand());
    return game;
  }

  test.each([
    [299, 'announcing'],
    [300, 'paused'],
  ])('Play twice, %d ms apart, leaves the mode %s', async (intervalMs, expectedMode) => {
    const game = await sendTwice(toggleIntro, intervalMs);
    expect(game.getPlayback().mode).toBe(expectedMode);
  });

  test.each([
    [299, 'Ben'],
    [300, 'Cleo'],
    [-60_000, 'Cleo'],
  ])('Next twice, %d ms apart, reaches %s', async (intervalMs, expectedName) => {
    const game = await sendTwice(goToNextBatter, intervalMs);
    expect(game.getBatterName()).toBe(expectedName);
  });
});

describe('team music', () => {
  async function startTeamMusic() {
    const game = await startPlaybackGame();
    await game.dispatchAndWait(playTeamMusic('preGame'));
    return game;
  }

  test('plays the team clip', async () => {
    const game = await startTeamMusic();
    expect(game.getPlayback()).toMatchObject({ mode: 'teamMusic', clipId: 'pre-game' });
    expect(game.listAudibleSources()).toEqual(['library://pre-game']);
  });

  test('is replaced by an intro', async () => {
    const game = await startTeamMusic();
    await game.pressPlay();
    expect(game.listAudibleSources()).toEqual(['Now batting, number 1, Aria']);
  });

  test('preloads the batter again when it ends', async () => {
    const { audioPlayer } = await startTeamMusic();
    await audioPlayer.advancePlayback(60);
    expect(audioPlayer).toMatchObject({ url: 'library://aria', positionSec: 42, isPlaying: false });
  });

  test('resumes where an interruption paused it', async () => {
    const game = await startTeamMusic();
    await game.audioPlayer.advancePlayback(5);
    await game.backgroundAudio.interruptAudio();
    await game.dispatchAndWait(playTeamMusic('preGame'));
    expect(game.audioPlayer.getAudibleTrack().positionSec).toBe(5);
  });

  test('reports that no clip is set', async () => {
    const game = await startPlaybackGame();
    const result = await game.dispatchAndWait(playTeamMusic('between'));
    expect(result).toEqual({ errorMessage: 'Nothing to play' });
  });
});
