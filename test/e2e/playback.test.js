const assert = require('node:assert/strict');
const { after, before, describe, test } = require('node:test');

const { captureSamples, installAudioCapture } = require('./audio/captureAudio');
const { decodeRecording } = require('./audio/decodeRecording');
const { buildOneBatterGame, startSignalPreview } = require('./audio/startSignalPreview');

function assertNear(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `actual (${actual}) must be within ${tolerance} of expected (${expected})`,
  );
}

// Positions are decoded from the samples, not read from a clock. The tolerances allow for a busy
// machine; bench/playback measures the precision.
describe('acceptance check 3: Play with a clip from 42 s to 57 s', () => {
  let preview;
  let sounds;

  const findVolumeAt = positionSec =>
    sounds.flatMap(sound => sound.frames).find(frame => frame.positionSec >= positionSec).volume;

  before(async () => {
    preview = await startSignalPreview();
    const data = buildOneBatterGame({ startSec: 42, endSec: 57 });
    const page = await preview.openGameMode(data, installAudioCapture);
    const playButton = page.getByRole('button', { name: 'Play', exact: true });

    const samples = await captureSamples(page, async () => {
      await playButton.click();
      await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
      await playButton.waitFor({ timeout: 60_000 });
    });
    sounds = decodeRecording(samples);
  });

  after(() => preview?.stopPreview());

  test('starts at 0:42', () => {
    assertNear(sounds[0].startSec, 42, 0.02);
  });

  test('stops at 0:57', () => {
    assertNear(sounds.at(-1).endSec, 57, 0.3);
  });

  test('is at full volume until the last 1.5 s', () => {
    for (const positionSec of [42.05, 50, 55.2]) {
      assertNear(findVolumeAt(positionSec), 1, 0.02);
    }
  });

  test('fades over the last 1.5 s', () => {
    assertNear(findVolumeAt(56), 2 / 3, 0.2);
    assertNear(findVolumeAt(56.7), 0.2, 0.2);
  });
});
