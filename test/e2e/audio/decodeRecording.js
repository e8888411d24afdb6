const { FRAME_LENGTH, SAMPLE_RATE, decodeFrame } = require('./positionSignal');

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
// A difference between adjacent samples of about -50 dB relative to the signal's.
const SOUND_THRESHOLD = 0.0005;
const MIN_SILENCE_MS = 20;
const MAX_FRAME_DISAGREEMENT_SEC = 0.0005;

function findSoundRanges(samples) {
  const ranges = [];
  for (let index = 1; index < samples.length; index++) {
    if (Math.abs(samples[index] - samples[index - 1]) >= SOUND_THRESHOLD) {
      const range = ranges.at(-1);
      if (range && index - range.lastIndex < MIN_SILENCE_MS * SAMPLES_PER_MS) {
        range.lastIndex = index;
      } else {
        ranges.push({ firstIndex: index, lastIndex: index });
      }
    }
  }
  return ranges;
}

const extrapolatePositionSec = (frame, index) =>
  frame.positionSec + (index - frame.centerIndex) / SAMPLE_RATE;

function doFramesAgree(frame, otherFrame) {
  const errorSec = extrapolatePositionSec(frame, otherFrame?.centerIndex) - otherFrame?.positionSec;
  return Math.abs(errorSec) < MAX_FRAME_DISAGREEMENT_SEC;
}

/** Decodes one frame per ms. A frame across a volume step or a seek disagrees with its neighbors. */
function decodeFrames(samples, { firstIndex, lastIndex }) {
  const frames = [];
  for (let index = firstIndex; index + FRAME_LENGTH <= lastIndex; index += SAMPLES_PER_MS) {
    frames.push({ centerIndex: index + FRAME_LENGTH / 2, ...decodeFrame(samples, index) });
  }
  return frames.filter(
    (frame, index) =>
      doFramesAgree(frame, frames[index - 2]) && doFramesAgree(frame, frames[index + 2]),
  );
}

/**
 * Splits a recording of the position signal at its silences. Each sound has its sample range
 * (`firstIndex`, `lastIndex`), its range in the signal (`startSec`, `endSec`) and its `frames`.
 */
function decodeRecording(samples) {
  return findSoundRanges(samples)
    .map(range => ({ ...range, frames: decodeFrames(samples, range) }))
    .filter(({ frames }) => frames.length > 0)
    .map(sound => ({
      ...sound,
      startSec: extrapolatePositionSec(sound.frames[0], sound.firstIndex),
      endSec: extrapolatePositionSec(sound.frames.at(-1), sound.lastIndex),
    }));
}

module.exports = { SAMPLES_PER_MS, decodeRecording };
