// Draws every app icon from one mark: a lens in a viewfinder, above the two lines of a stamp.
const path = require('node:path');
const sharp = require('sharp');

const AMBER = '#FFAC32';
const INK = '#1C1A17';
// Android may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_SCALE = 0.66;

const ICONS = {
  'ios-light': { color: INK, ground: AMBER, scale: 1 },
  'ios-dark': { color: AMBER, ground: '#121110', scale: 1 },
  'adaptive-foreground': { color: INK, scale: ADAPTIVE_SCALE },
  'adaptive-monochrome': { color: '#FFFFFF', scale: ADAPTIVE_SCALE },
  'splash-dark': { color: AMBER, scale: ADAPTIVE_SCALE },
};

function mark({ color, scale }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100">
    <g transform="scale(${scale})" fill="none" stroke="${color}" stroke-width="6"
      stroke-linecap="round" stroke-linejoin="round">
      <path d="M-30 -17v-7q0 -6 6 -6h7 M17 -30h7q6 0 6 6v7 M30 17v7q0 6 -6 6h-7" />
      <circle cy="-5" r="13" />
      <circle cy="-5" r="4.5" fill="${color}" stroke="none" />
      <path d="M-30 19.5h17 M-30 30h34" />
    </g>
  </svg>`;
}

for (const [name, icon] of Object.entries(ICONS)) {
  sharp(Buffer.from(mark(icon)))
    .flatten(icon.ground ? { background: icon.ground } : false)
    .toFile(path.join(__dirname, '../assets/icons', `${name}.png`));
}
