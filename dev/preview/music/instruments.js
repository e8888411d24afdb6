// Each instrument returns its sample value at `timeSec` after the start of a note.

const calculateSine = cycles => Math.sin(2 * Math.PI * cycles);

function calculateNoise(timeSec) {
  const value = Math.sin(timeSec * 987654.321) * 43758.5453;
  return 2 * (value - Math.floor(value)) - 1;
}

/** Two-operator FM synthesis, whose brightness decays like an electric piano's. */
function playKeys(timeSec, frequencyHz) {
  const cycles = frequencyHz * timeSec;
  const modulation = 0.22 * Math.exp(-5 * timeSec) * calculateSine(cycles);
  return 0.13 * Math.exp(-2.2 * timeSec) * calculateSine(cycles + modulation);
}

function playLead(timeSec, frequencyHz) {
  const cycles = frequencyHz * timeSec;
  const modulation = 0.2 * Math.exp(-7 * timeSec) * calculateSine(2 * cycles);
  return 0.24 * Math.exp(-3.5 * timeSec) * calculateSine(cycles + modulation);
}

function playBass(timeSec, frequencyHz) {
  const cycles = frequencyHz * timeSec;
  return 0.26 * Math.exp(-4 * timeSec) * (calculateSine(cycles) + 0.5 * calculateSine(2 * cycles));
}

function playKick(timeSec) {
  const cycles = 48 * timeSec + 3 * (1 - Math.exp(-35 * timeSec));
  return 0.5 * Math.exp(-16 * timeSec) * calculateSine(cycles);
}

function playSnare(timeSec) {
  return 0.16 * Math.exp(-24 * timeSec) * (calculateNoise(timeSec) + calculateSine(190 * timeSec));
}

function playHiHat(timeSec) {
  return 0.05 * Math.exp(-80 * timeSec) * calculateNoise(timeSec);
}

module.exports = { playBass, playHiHat, playKeys, playKick, playLead, playSnare };
