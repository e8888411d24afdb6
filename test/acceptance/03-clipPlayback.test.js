import { buildClip, buildPlayer } from '../builders';
import { pressTransportButton, renderGame } from '../gameSupport';
import { performAction } from '../renderApp';

async function playWholeClip() {
  const { services } = await renderGame({
    players: [buildPlayer({ clipId: 'clip-1' })],
    clips: [buildClip({ startSec: 42, endSec: 57 })],
  });
  await pressTransportButton('Play');
  await performAction(() => services.audioPlayer.advancePlayback(20));
  return services.audioPlayer.playedFrames;
}

describe('acceptance check 3: clip playback', () => {
  test('plays from 0:42 to 0:57', async () => {
    const frames = await playWholeClip();

    expect(frames[0].startSec).toBe(42);
    expect(frames.at(-1).endSec).toBeCloseTo(57, 1);
  });

  test('fades out over the last 1.5 seconds', async () => {
    const frames = await playWholeClip();
    const getVolume = positionSec => frames.find(frame => frame.endSec > positionSec).volume;

    expect(getVolume(55.4)).toBe(1);
    expect(getVolume(56.27)).toBeCloseTo(0.5, 1);
    expect(frames.at(-1).volume).toBeLessThan(0.1);
  });
});
