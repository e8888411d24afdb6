/** One cover for each sample album: two gradient colors and a motif on a 100 × 100 canvas. */
const COVERS = [
  {
    colors: ['#D6245C', '#35104F'],
    motif: `<path d="M62 16a27 27 0 1 0 22 38a23 23 0 0 1-22-38z" fill="#FFD9A0"/>
      <g fill="#FFF"><circle cx="18" cy="20" r="1.6"/><circle cx="82" cy="22" r="1.2"/>
      <circle cx="14" cy="56" r="1.1"/></g>
      <path d="M0 84q26-14 50-2t50-4v22H0z" fill="#1C0830"/>`,
  },
  {
    colors: ['#21D4BC', '#162A66'],
    motif: `<circle cx="66" cy="38" r="22" fill="#FF7AC6"/>
      <path d="M0 100V64h13V48h15v22h9V34h16v28h11V52h14v20h9V58h13v42z" fill="#0C1740"/>
      <path d="M41 41h3v4h-3zm6 9h3v4h-3zM18 55h3v4h-3zm51 5h3v4h-3z" fill="#FFE27A"/>`,
  },
  {
    colors: ['#2A9BE0', '#22156B'],
    motif: `<path d="M8 26h16l22 24-22 24H8l22-24z" fill="#FFF" opacity=".3"/>
      <path d="M31 26h16l22 24-22 24H31l22-24z" fill="#FFF" opacity=".65"/>
      <path d="M54 26h16l22 24-22 24H54l22-24z" fill="#FF5A47"/>`,
  },
  {
    colors: ['#35C759', '#0E5240'],
    motif: `<path d="M50 88L10 48a46 46 0 0 1 80 0z" fill="#E9B872"/>
      <path d="M50 79L29 58l21-21 21 21z" fill="#1E8F4C" stroke="#FFF" stroke-width="2"/>
      <circle cx="50" cy="58" r="4" fill="#E9B872"/>`,
  },
  {
    colors: ['#3A2CE0', '#561463'],
    motif: `<path d="M20 44v12m15-26v40m15-50v60m15-45v30m15-19v8" fill="none" stroke="#FFC94A"
      stroke-width="9" stroke-linecap="round"/>`,
  },
  {
    colors: ['#FF9A1F', '#B3122E'],
    motif: `<circle cx="50" cy="50" r="18" fill="#FFF0A8"/><circle cx="50" cy="50" r="31" fill="none"
      stroke="#FFF0A8" stroke-width="14" stroke-dasharray="5 11.23"/>`,
  },
  {
    colors: ['#F2643A', '#F7C04A'],
    motif: `<circle cx="50" cy="56" r="24" fill="#FFF3C4"/>
      <path d="M0 70q28-18 56 0t44-4v34H0z" fill="#A8402A"/>
      <path d="M0 88q36-6 58-8t42 6v14H0z" fill="#5E2420"/>`,
  },
];

/** Returns SVG source. */
function drawCover(albumIndex) {
  const { colors, motif } = COVERS[albumIndex % COVERS.length];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="0 0 100 100">
    <linearGradient id="background" x2="0.6" y2="1">
      <stop stop-color="${colors[0]}"/><stop offset="1" stop-color="${colors[1]}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#background)"/>${motif}</svg>`;
}

module.exports = { drawCover };
