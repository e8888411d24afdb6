// A test signal that encodes its own position: a 1 kHz pilot and four carriers near 2 to 5 kHz.
// Carrier i gains one cycle on its pilot harmonic every PERIODS_SEC[i], so the relative phases
// give the position, whatever the volume.
const { BYTES_PER_SAMPLE, buildWavFile } = require('../../../dev/preview/music/wavFile');

const SAMPLE_RATE = 48_000;
const SIGNAL_DURATION_SEC = 120;
const FRAME_LENGTH = 192;

const PILOT_HZ = 1000;
const TONE_AMPLITUDE = 0.1;
const PERIODS_SEC = [128, 8, 0.5, 1 / 32];
const CARRIERS_HZ = PERIODS_SEC.map((periodSec, index) => (index + 2) * PILOT_HZ + 1 / periodSec);
const FREQUENCIES_HZ = [PILOT_HZ, ...CARRIERS_HZ];
const TAU = 2 * Math.PI;

function calculateSample(timeSec) {
  let sum = 0;
  for (const frequencyHz of FREQUENCIES_HZ) {
    sum += Math.cos(TAU * ((frequencyHz * timeSec) % 1));
  }
  return TONE_AMPLITUDE * sum;
}

/** Returns the signal as a mono 16-bit PCM WAV file. */
function generateSignalWav() {
  const sampleCount = SIGNAL_DURATION_SEC * SAMPLE_RATE;
  const data = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
  for (let index = 0; index < sampleCount; index++) {
    const value = Math.round(calculateSample(index / SAMPLE_RATE) * 32767);
    data.writeInt16LE(value, index * BYTES_PER_SAMPLE);
  }
  return buildWavFile(data, SAMPLE_RATE);
}

/** A Hann-windowed DFT kernel whose phase is referenced to the center of the frame. */
function createKernel(frequencyHz, basisFunction) {
  return Float64Array.from({ length: FRAME_LENGTH }, (_, index) => {
    const weight = (2 * (1 - Math.cos((TAU * index) / FRAME_LENGTH))) / FRAME_LENGTH;
    return weight * basisFunction((-TAU * frequencyHz * (index - FRAME_LENGTH / 2)) / SAMPLE_RATE);
  });
}

const KERNELS = FREQUENCIES_HZ.map(frequencyHz => ({
  cosine: createKernel(frequencyHz, Math.cos),
  sine: createKernel(frequencyHz, Math.sin),
}));

/** Returns `{positionSec, volume}` at the center of the frame that starts at `firstIndex`. */
function decodeFrame(samples, firstIndex) {
  const [pilot, ...carriers] = KERNELS.map(({ cosine, sine }) => {
    let real = 0;
    let imaginary = 0;
    for (let index = 0; index < FRAME_LENGTH; index++) {
      real += samples[firstIndex + index] * cosine[index];
      imaginary += samples[firstIndex + index] * sine[index];
    }
    return { amplitude: Math.hypot(real, imaginary), cycles: Math.atan2(imaginary, real) / TAU };
  });
  // Each carrier refines the estimate from the previous, longer period.
  let positionSec = SIGNAL_DURATION_SEC / 2;
  PERIODS_SEC.forEach((periodSec, index) => {
    const fraction = carriers[index].cycles - (index + 2) * pilot.cycles;
    positionSec = (fraction + Math.round(positionSec / periodSec - fraction)) * periodSec;
  });
  return { positionSec, volume: pilot.amplitude / TONE_AMPLITUDE };
}

module.exports = { FRAME_LENGTH, SAMPLE_RATE, SIGNAL_DURATION_SEC, decodeFrame, generateSignalWav };
