import { advanceClock } from '../../../../test/advanceClock';
import { startPlaybackGame } from '../../../../test/startPlaybackGame';
import { selectClipStatus } from '../../songs/songsSlice';

// No test advances these timers, as on a locked Android phone.
jest.useFakeTimers();

const ARIA_ANNOUNCEMENT = 'Now batting, number 1, Aria';

async function startIntro(options) {
  const game = await startPlaybackGame(options);
  await game.pressPlay();
  return game;
}

describe('sequence', () => {
  test('preloads the clip at startSec, paused, before Play', async () => {
    const { audioPlayer } = await startPlaybackGame();
    expect(audioPlayer).toMatchObject({ url: 'library://aria', positionSec: 42, isPlaying: false });
  });

  test('completes announcement, gap and clip with JavaScript timers frozen', async () => {
    const game = await startIntro();
    expect(game.listAudibleSources()).toEqual([ARIA_ANNOUNCEMENT]);

    await game.textToSpeech.finishUtterance();
    await game.backgroundAudio.advanceTime(299);
    expect(game.listAudibleSources()).toEqual([]);

    await game.backgroundAudio.advanceTime(1);
    await game.audioPlayer.advancePlayback(60);
    expect(game.audioPlayer.playedFrames[0]).toMatchObject({ startSec: 42, volume: 1 });
    expect(game.audioPlayer.playedFrames.at(-1).endSec).toBe(57);
    expect(game.getPlayback().mode).toBe('idle');
  });

  test.each([
    [8.5, 1],
    [9.25, 0.5],
    [9.85, 0.1],
  ])('%d s into a 10 s clip, the volume is %d', async (elapsedSec, expectedVolume) => {
    const { audioPlayer } = await startIntro({ batterName: 'Ben' });
    await audioPlayer.advancePlayback(elapsedSec);
    expect(audioPlayer.volume).toBeCloseTo(expectedVolume);
  });

  test('preloads the clip again at full volume after it ends', async () => {
    const { audioPlayer } = await startIntro({ batterName: 'Ben' });
    await audioPlayer.advancePlayback(10);
    expect(audioPlayer).toMatchObject({ positionSec: 10, volume: 1, isPlaying: false });
  });

  test('starts the player before it updates the store', async () => {
    const game = await startPlaybackGame({ batterName: 'Ben' });
    const playingStates = [];
    game.store.subscribe(() => playingStates.push(game.audioPlayer.isPlaying));
    await game.pressPlay();
    expect(playingStates).toEqual([true]);
  });

  test('omits the announcement below the All-Star tier', async () => {
    const game = await startIntro({ tier: 'pro' });
    expect(game.listAudibleSources()).toEqual(['library://aria']);
  });

  test('ends when the file ends before endSec', async () => {
    const game = await startIntro({ batterName: 'Ben' });
    await game.audioPlayer.emitEvent({ type: 'ended' });
    expect(game.getPlayback().mode).toBe('idle');
  });

  test('ignores a late progress event from the previous track', async () => {
    const game = await startIntro({ batterName: 'Ben' });
    await game.audioPlayer.emitEvent({ type: 'progress', positionSec: 56 });
    expect(game.listAudibleSources()).toEqual(['library://ben']);
  });

  test('holds the background task only until the intro ends', async () => {
    const game = await startIntro({ batterName: 'Cleo' });
    expect(game.backgroundAudio.hasBackgroundTask).toBe(true);
    await game.textToSpeech.finishUtterance();
    expect(game.backgroundAudio.hasBackgroundTask).toBe(false);
  });
});

describe('with a player whose position lags by 50 ms', () => {
  async function playLaggingIntro() {
    const game = await startIntro();
    await game.textToSpeech.finishUtterance();
    await game.backgroundAudio.advanceTime(300);
    advanceClock(50);
    while (game.audioPlayer.isPlaying) {
      advanceClock(50);
      await game.audioPlayer.advancePlayback(0.05);
    }
    return game;
  }

  test('pauses 50 ms before endSec', async () => {
    const { audioPlayer } = await playLaggingIntro();
    expect(audioPlayer.playedFrames.at(-1).endSec).toBe(56.95);
  });

  test('starts the next clip 250 ms after its announcement', async () => {
    const game = await playLaggingIntro();
    await game.pressPlay();
    await game.textToSpeech.finishUtterance();
    await game.backgroundAudio.advanceTime(250);
    expect(game.listAudibleSources()).toEqual(['library://aria']);
  });
});

describe('pause and resume', () => {
  test('resumes the same utterance', async () => {
    const game = await startIntro();
    await game.pressPlay();
    expect(game.getPlayback()).toMatchObject({ mode: 'paused', phase: 'announcement' });
    expect(game.listAudibleSources()).toEqual([]);

    await game.pressPlay();
    expect(game.listAudibleSources()).toEqual([ARIA_ANNOUNCEMENT]);
    expect(game.textToSpeech.spokenTexts).toHaveLength(1);
  });

  test('does not time out a paused announcement', async () => {
    const game = await startIntro();
    await game.pressPlay();
    await game.backgroundAudio.advanceTime(60_000);
    await game.pressPlay();
    expect(game.listAudibleSources()).toEqual([ARIA_ANNOUNCEMENT]);
  });

  test('holds the clip while paused in the gap', async () => {
    const game = await startIntro();
    await game.textToSpeech.finishUtterance();
    await game.pressPlay();
    await game.backgroundAudio.advanceTime(300);
    expect(game.listAudibleSources()).toEqual([]);

    await game.pressPlay();
    await game.backgroundAudio.advanceTime(300);
    expect(game.listAudibleSources()).toEqual(['library://aria']);
  });

  test('resumes the clip at the paused position', async () => {
    const game = await startIntro({ batterName: 'Ben' });
    await game.audioPlayer.advancePlayback(3);
    await game.pressPlay();
    expect(game.listAudibleSources()).toEqual([]);

    await game.pressPlay();
    expect(game.audioPlayer.getAudibleTrack().positionSec).toBe(13);
  });
});

describe('failures', () => {
  test.each([
    ['fails', game => game.textToSpeech.failUtterance()],
    ['times out', game => game.backgroundAudio.advanceTime(12_000)],
  ])('plays the clip when speech %s', async (_description, breakSpeech) => {
    const game = await startIntro();
    await breakSpeech(game);
    await game.backgroundAudio.advanceTime(300);
    expect(game.listAudibleSources()).toEqual(['library://aria']);
  });

  test('shows a notice when speech fails and there is no clip', async () => {
    const game = await startIntro({ batterName: 'Cleo' });
    await game.textToSpeech.failUtterance();
    expect(game.getToast().title).toBe('The announcer couldn’t speak');
  });

  test('shows a notice when speech fails before a clip', async () => {
    const game = await startIntro();
    await game.textToSpeech.failUtterance();
    expect(game.getToast().title).toBe('The announcer couldn’t speak');
  });

  test('plays a clip again after the player failed in the middle of it', async () => {
    const game = await startIntro({ batterName: 'Ben' });
    await game.audioPlayer.advancePlayback(2);
    await game.audioPlayer.failPlayback();
    await game.pressPlay();
    expect(game.listAudibleSources()).toEqual(['library://ben']);
  });

  test('marks a clip as missing when its preloaded file is unreadable', async () => {
    const game = await startPlaybackGame();
    await game.audioPlayer.failPlayback();
    expect(selectClipStatus(game.store.getState(), 'aria')).toBe('missing');
  });

  test('plays only the announcement when the song is missing', async () => {
    const game = await startPlaybackGame();
    await game.audioPlayer.failPlayback();
    await game.pressPlay();
    await game.textToSpeech.finishUtterance();
    expect(game.textToSpeech.spokenTexts).toEqual([ARIA_ANNOUNCEMENT]);
    expect(game.getPlayback().mode).toBe('idle');
    expect(game.getToast()).toBeNull();
  });

  test('reports a missing song, and keeps the batter, when there is no announcement', async () => {
    const game = await startPlaybackGame({ batterName: 'Ben' });
    await game.audioPlayer.failPlayback();
    expect(await game.pressPlay()).toEqual({ errorMessage: 'Song missing' });
    expect(game.getToast().title).toBe('Song missing');
    expect(game.getBatterName()).toBe('Ben');
  });

  test('retries at Play after the player rejected the preload', async () => {
    const game = await startIntro({ batterName: 'Ben' });
    jest.spyOn(game.audioPlayer, 'load').mockRejectedValueOnce(new Error('player_not_initialized'));
    await game.audioPlayer.advancePlayback(10);
    await game.pressPlay();
    expect(game.audioPlayer.getAudibleTrack()).toMatchObject({ positionSec: 10, volume: 1 });
  });

  test('stays idle and reports it when the audio session is refused', async () => {
    const game = await startPlaybackGame();
    game.backgroundAudio.isSessionAvailable = false;
    expect(await game.pressPlay()).toEqual({ errorMessage: 'Can’t play right now' });
    expect(game.getToast().title).toBe('Can’t play right now');
    expect(game.getPlayback().mode).toBe('idle');
  });

  test('stays paused and reports it when the audio session is refused at resume', async () => {
    const game = await startIntro();
    await game.backgroundAudio.interruptAudio();
    game.backgroundAudio.isSessionAvailable = false;
    await game.pressPlay();
    expect(game.getToast().title).toBe('Can’t play right now');
    expect(game.getPlayback().mode).toBe('paused');
  });
});
