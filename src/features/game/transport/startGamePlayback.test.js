import { advanceClock } from '../../../../test/advanceClock';
import { startPlaybackGame } from '../../../../test/startPlaybackGame';
import { localDataErased } from '../../../store/storeActions';
import { playerDeleted, teamDeleted } from '../../records/recordsSlice';
import { playerBenched, scoreStepped } from '../activeGamesSlice';
import { endGame } from '../gameCommands';
import { goToNextBatter, playTeamMusic, stopPlayback } from './transportCommands';

jest.useFakeTimers();

const teamId = 'team-1';

async function startBenClip(options) {
  const game = await startPlaybackGame({ batterName: 'Ben', ...options });
  await game.pressPlay();
  advanceClock(1000);
  return game;
}

describe('auto-advance', () => {
  test('keeps the batter when it is off', async () => {
    const game = await startBenClip();
    await game.audioPlayer.advancePlayback(10);
    expect(game.getBatterName()).toBe('Ben');
  });

  test('advances when the intro ends, without starting the next one', async () => {
    const game = await startBenClip({ autoAdvance: true });
    await game.audioPlayer.advancePlayback(10);
    expect(game.getBatterName()).toBe('Cleo');
    expect(game.listAudibleSources()).toEqual([]);
  });

  test('advances at Stop without cutting the fade', async () => {
    const game = await startBenClip({ autoAdvance: true });
    await game.dispatchAndWait(stopPlayback());
    expect(game.getBatterName()).toBe('Cleo');
    expect(game.listAudibleSources()).toEqual(['library://ben']);
  });

  test.each([
    ['Stop twice', [stopPlayback(), stopPlayback()], 'Cleo'],
    ['Next', [goToNextBatter()], 'Cleo'],
    ['team music and Stop', [playTeamMusic('preGame'), stopPlayback()], 'Ben'],
  ])('adds no step after %s', async (_description, commands, expectedName) => {
    const game = await startBenClip({ autoAdvance: true });
    for (const command of commands) {
      await game.dispatchAndWait(command);
    }
    expect(game.getBatterName()).toBe(expectedName);
  });

  test('keeps the batter when the only part of the intro fails', async () => {
    const game = await startBenClip({ autoAdvance: true });
    await game.audioPlayer.failPlayback();
    expect(game.getBatterName()).toBe('Ben');
  });
});

describe('lock screen and speaker', () => {
  test.each([
    ['play', 'announcing'],
    ['togglePlayPause', 'announcing'],
    ['pause', 'idle'],
  ])('"%s" while idle leaves the mode %s', async (command, expectedMode) => {
    const game = await startPlaybackGame();
    await game.audioPlayer.pressRemoteButton(command);
    expect(game.getPlayback().mode).toBe(expectedMode);
  });

  test.each([
    ['pause', 'paused', 'Ben'],
    ['togglePlayPause', 'paused', 'Ben'],
    ['stop', 'idle', 'Ben'],
    ['next', 'idle', 'Cleo'],
    ['previous', 'idle', 'Aria'],
  ])('"%s" during a clip leaves the mode %s at %s', async (command, expectedMode, expectedName) => {
    const game = await startBenClip();
    await game.audioPlayer.pressRemoteButton(command);
    expect(game.getPlayback().mode).toBe(expectedMode);
    expect(game.getBatterName()).toBe(expectedName);
  });

  test('"togglePlayPause" pauses team music instead of starting an intro', async () => {
    const game = await startPlaybackGame();
    await game.dispatchAndWait(playTeamMusic('preGame'));
    await game.audioPlayer.pressRemoteButton('togglePlayPause');
    expect(game.getPlayback()).toMatchObject({ mode: 'paused', source: 'preGame' });
  });

  test.each([
    ['Aria', { title: '#2 Ben', artist: 'Song ben' }],
    ['Ben', { title: '#3 Cleo', artist: 'No song' }],
  ])('shows the batter after %s on the lock screen', async (batterName, expectedMetadata) => {
    const game = await startPlaybackGame({ batterName });
    await game.audioPlayer.pressRemoteButton('next');
    expect(game.audioPlayer.metadata).toEqual(expectedMetadata);
  });
});

describe('interruptions', () => {
  test.each([
    ['focusLost', 'Aria'],
    ['outputDisconnected', 'Ben'],
  ])('%s pauses the intro of %s, and it stays paused', async (reason, batterName) => {
    const game = await startPlaybackGame({ batterName });
    await game.pressPlay();
    await game.backgroundAudio.interruptAudio(reason);
    await game.backgroundAudio.interruptAudio(reason);
    await game.backgroundAudio.advanceTime(60_000);
    expect(game.getPlayback().mode).toBe('paused');
    expect(game.listAudibleSources()).toEqual([]);
  });
});

describe('game changes', () => {
  test.each([
    ['benching the batter', playerBenched({ teamId, playerId: 'player-2' })],
    ['deleting the batter', playerDeleted({ playerId: 'player-2' })],
    ['deleting the team', teamDeleted({ teamId })],
    ['erasing local data', localDataErased()],
  ])('%s cuts the intro', async (_description, action) => {
    const game = await startBenClip({ autoAdvance: true });
    await game.dispatchAndWait(action);
    expect(game.getPlayback().mode).toBe('idle');
    expect(game.listAudibleSources()).toEqual([]);
  });

  test.each([
    ['benching another player', playerBenched({ teamId, playerId: 'player-1' })],
    ['a score', scoreStepped({ teamId, field: 'usScore', step: 1 })],
  ])('%s leaves the intro playing', async (_description, action) => {
    const game = await startBenClip();
    await game.dispatchAndWait(action);
    expect(game.listAudibleSources()).toEqual(['library://ben']);
  });

  test('End Game releases the player, the audio session and the foreground service', async () => {
    const game = await startBenClip();
    expect(game.backgroundAudio.isForegroundServiceRunning).toBe(true);
    await game.dispatchAndWait(endGame(teamId));
    expect(game.audioPlayer).toMatchObject({ url: null, isPlaying: false });
    expect(game.backgroundAudio).toMatchObject({
      isSessionActive: false,
      isForegroundServiceRunning: false,
    });
  });

  test('requests a refused foreground service again when the app becomes visible', async () => {
    const game = await startPlaybackGame();
    game.backgroundAudio.isForegroundServiceRunning = false;
    game.appLifecycle.emitEvent({ isForeground: true });
    expect(game.backgroundAudio.isForegroundServiceRunning).toBe(true);
  });
});
