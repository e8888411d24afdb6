const { playBass, playHiHat, playKeys, playKick, playLead, playSnare } = require('./instruments');
const { BYTES_PER_SAMPLE, buildWavFile } = require('./wavFile');

const SAMPLE_RATE_HZ = 32000;
const RAMP_SAMPLE_COUNT = 160;
// A step is an eighth note.
const STEPS_PER_BAR = 8;

// Notes are degrees of the major scale, counted from 0. A melody counts from its chord's root.
const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const TRIAD = [0, 2, 4];
const PROGRESSIONS = [
  [0, 4, 5, 3],
  [5, 3, 0, 4],
  [0, 5, 3, 4],
  [3, 0, 4, 5],
];
const MELODIES = [
  [4, null, 4, 2, null, 0, 2, null],
  [0, 2, 4, null, 7, null, 4, 2],
  [7, null, null, 4, null, 2, 4, null],
  [2, 2, null, 4, null, 4, 1, 0],
  [0, null, 4, null, 2, 4, 7, null],
];
const ARRANGEMENT = ['intro', 'verse', 'chorus', 'chorus', 'verse', 'chorus', 'chorus'];

function calculateFrequencyHz(tonicHz, degree) {
  const octave = Math.floor(degree / MAJOR_SCALE_SEMITONES.length);
  const semitones = MAJOR_SCALE_SEMITONES[degree % MAJOR_SCALE_SEMITONES.length];
  return tonicHz * 2 ** (octave + semitones / 12);
}

/** Returns one bar's notes: `{instrument, step, stepCount, degree?, octave?}`. */
function composeBar(sectionName, root, melody) {
  const buildNotes = (steps, note) => steps.map(step => ({ stepCount: 1, step, ...note }));
  const intro = [
    ...TRIAD.flatMap(interval =>
      buildNotes([0, 3, 6], { instrument: playKeys, stepCount: 2, degree: root + interval }),
    ),
    ...buildNotes([0, 4], { instrument: playKick }),
    ...buildNotes([1, 3, 5, 7], { instrument: playHiHat }),
  ];
  const verse = [
    ...intro,
    ...buildNotes([0, 1, 3, 4, 6, 7], { instrument: playBass, degree: root, octave: -2 }),
    ...buildNotes([2, 6], { instrument: playSnare }),
  ];
  const chorus = [
    ...verse,
    ...melody.flatMap((interval, step) =>
      interval === null
        ? []
        : { instrument: playLead, step, stepCount: 2, degree: root + interval, octave: 1 },
    ),
  ];
  return { intro, verse, chorus }[sectionName];
}

/** Renders one pass through the chord progression as 16-bit PCM. */
function renderSection(sectionName, { progression, melody, tonicHz, beatsPerMinute }) {
  const samplesPerStep = Math.round((SAMPLE_RATE_HZ * 30) / beatsPerMinute);
  const samples = new Float32Array(progression.length * STEPS_PER_BAR * samplesPerStep);

  progression.forEach((root, barIndex) => {
    const barMelody = barIndex % 2 === 0 ? melody : melody.toReversed();
    for (const note of composeBar(sectionName, root, barMelody)) {
      const frequencyHz = calculateFrequencyHz(tonicHz, note.degree ?? 0) * 2 ** (note.octave ?? 0);
      const startIndex = (barIndex * STEPS_PER_BAR + note.step) * samplesPerStep;
      const sampleCount = Math.min(note.stepCount * samplesPerStep, samples.length - startIndex);
      for (let index = 0; index < sampleCount; index++) {
        // The ramps at both ends of a note prevent clicks.
        const gain = Math.min(1, Math.min(index, sampleCount - index) / RAMP_SAMPLE_COUNT);
        samples[startIndex + index] += gain * note.instrument(index / SAMPLE_RATE_HZ, frequencyHz);
      }
    }
  });
  return Buffer.from(new Int16Array(samples.map(sample => 30000 * Math.tanh(sample))).buffer);
}

/** Returns a WAV file whose key, tempo, chords and melody depend on `songIndex`. */
function synthesizeSong(songIndex, durationSec) {
  const style = {
    progression: PROGRESSIONS[songIndex % PROGRESSIONS.length],
    melody: MELODIES[songIndex % MELODIES.length],
    tonicHz: 174.61 * 2 ** (((songIndex * 3) % 7) / 12),
    beatsPerMinute: 104 + ((songIndex * 11) % 30),
  };
  // Each section is rendered once and then repeated, so synthesis time is independent of duration.
  const sectionsByName = Object.fromEntries(
    [...new Set(ARRANGEMENT)].map(name => [name, renderSection(name, style)]),
  );
  const data = Buffer.alloc(
    Math.round(durationSec * SAMPLE_RATE_HZ) * BYTES_PER_SAMPLE,
    Buffer.concat(ARRANGEMENT.map(name => sectionsByName[name])),
  );
  return buildWavFile(data, SAMPLE_RATE_HZ);
}

module.exports = { synthesizeSong };
