import range from 'lodash/range';

// A building site on a square of 1000 units, cropped to the picture's shape.

const each = (numbers, draw) => numbers.map(draw).join('');
const box = (x, y, width, height, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
const shape = (d, fill) => `<path d="${d}" fill="${fill}"/>`;
const line = (d, stroke, width) =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
const oval = (x, y, rx, ry, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
const words = (x, y, size, fill, text) =>
  `<text x="${x}" y="${y}" style="font: bold ${size}px sans-serif" text-anchor="middle" fill="${fill}">${text}</text>`;
const at = (x, y, scale, drawing) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${drawing}</g>`;
/** The same scatter every time, between 0 and 1. */
const scatter = (seed) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

const sky = () =>
  box(0, 0, 1000, 700, 'url(#sky)') +
  each(range(1, 22), (n) =>
    oval(
      scatter(n) * 1000,
      60 + scatter(n + 40) * 380,
      70 + scatter(n + 9) * 90,
      22,
      'url(#cloud)',
    ),
  );

function skyline() {
  return each(range(0, 1000, 58), (x) => {
    const top = 440 + scatter(x + 1) * 130;
    return (
      box(x, top, 50, 260, '#A9BCCB') +
      each(range(top + 8, 650, 11), (y) => box(x + 5, y, 40, 3, '#C5D3DD'))
    );
  });
}

function storey(y) {
  return (
    box(270, y, 350, 52, '#565B60') +
    box(270, y + 8, 350, 12, '#3F4347') +
    each(range(282, 615, 14), (x) => box(x, y + 8, 1.2, 44, '#8B8F93')) +
    each(
      range(270, 621, 68),
      (x) => box(x, y, 11, 52, '#CBC7BE') + box(x + 8, y, 3, 52, '#A5A198'),
    ) +
    box(262, y, 367, 9, '#DEDAD1') +
    line(`M264 ${y + 38}h363 M264 ${y + 45}h363`, '#E8772E', 1.3)
  );
}

function building() {
  const starterBars = (x) =>
    box(x, 322, 11, 20, '#CBC7BE') +
    line(`M${x + 1} 322v-28 m4.5 28v-31 m4.5 31v-27`, '#7A4A2E', 1.1);
  const scaffold =
    box(238, 430, 150, 230, '#2F8F6A99') +
    each(range(238, 389, 30), (x) => line(`M${x} 416v244`, '#D5DADF', 1.6)) +
    each(range(430, 650, 26), (y) =>
      line(`M234 ${y}h158 M268 ${y}l30 26 M328 ${y + 26}l30 -26`, '#D5DADF', 1.1),
    );
  return each(range(270, 621, 68), starterBars) + each(range(342, 650, 52), storey) + scaffold;
}

function crane() {
  const steel = '#F2A51F';
  return (
    line('M662 660V205 M684 660V205 L673 140 662 205 M330 218H800 M345 202H684', steel, 3.2) +
    each(range(218, 650, 22), (y) => line(`M662 ${y}h22l-22 22`, steel, 1.7)) +
    each(range(330, 660, 22), (x) => line(`M${x} 218l15 -16 7 16`, steel, 1.6)) +
    line('M420 202 673 140 790 218 M452 222v36 l-34 16 m34 -16 34 16', '#39424A', 1.1) +
    box(443, 217, 18, 7, '#39424A') +
    box(402, 274, 100, 7, '#8E4B2C') +
    box(762, 218, 36, 28, '#9C9A94') +
    box(642, 222, 26, 22, '#F4F1EA') +
    box(644, 225, 13, 11, '#47708F')
  );
}

const hoarding = () =>
  box(0, 630, 1000, 62, '#EEF0EF') +
  box(0, 676, 1000, 9, '#27618F') +
  each(range(0, 1000, 25), (x) => box(x, 630, 0.9, 62, '#00000026')) +
  box(430, 640, 150, 28, '#1F7A4D') +
  words(505, 660, 16, '#FFFFFF', 'SAFETY FIRST');

function ground() {
  const stone = (n) =>
    oval(
      scatter(n) * 1000,
      696 + scatter(n + 0.5) * 304,
      1 + scatter(n + 2) * 3,
      1.2,
      n % 2 ? '#00000022' : '#FFFFFF33',
    );
  const rebar =
    each(range(0, 19), (n) => line(`M${300 + n * 16} 738L${20 + n * 36} 1000`, '#7A4A2E', 2.2)) +
    each(range(0, 15), (n) => {
      const depth = (n / 14) ** 1.6;
      return line(
        `M${300 - depth * 280} ${738 + depth * 262}H${588 + depth * 80}`,
        '#8E5A38',
        1.4 + depth * 2,
      );
    });
  return (
    box(0, 692, 1000, 308, 'url(#earth)') +
    each(range(1, 900), stone) +
    shape('M296 734H592L676 1000H10Z', '#A9A69F') +
    rebar +
    line('M8 1000 295 733H593L678 1000', '#D9B36B', 7)
  );
}

const cone = () =>
  oval(6, 2, 24, 5, '#00000033') +
  box(-17, -3, 34, 5, '#B84614') +
  shape('M-12 -3 -3 -48h6L12 -3Z', '#F06423') +
  shape('M-8.5 -20 -6.3 -31H6.3L8.5 -20Z', '#FFFFFF');

const worker = () =>
  line('M-7 0V-44 M7 0V-44', '#2B3A4F', 11) +
  line('M-18 -80 -23 -50 M18 -80 23 -50', '#3D5873', 9) +
  shape('M-16 -42V-80q0 -7 8 -7h16q8 0 8 7V-42Z', '#F5831F') +
  box(-16, -58, 32, 4, '#E9EEF0') +
  words(0, -68, 7, '#1C1A17', 'SITE 7') +
  oval(0, -96, 9, 11, '#D9A47C') +
  line('M-3.5 -96v1 M3.5 -96v1 M-3 -90.5q3 2 6 0', '#5B3B27', 1.1) +
  shape('M-13 -98v-2h2a11 12 0 0 1 22 0h2v2Z', '#FAFAF7');

const GRADIENTS = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#3F7FBF"/><stop offset="1" stop-color="#DCE9F0"/></linearGradient>
  <linearGradient id="earth" x2="0" y2="1"><stop stop-color="#C2A57F"/><stop offset="1" stop-color="#8D6E4C"/></linearGradient>
  <radialGradient id="cloud"><stop stop-color="#FFFFFFB0"/><stop offset="1" stop-color="#FFFFFF00"/></radialGradient>`;

/** The site as a JPEG. The front lens also sees whoever holds the phone. */
export default async function drawScene({ width, height, front, viewBox = '0 0 1000 1000' }) {
  const site = each([sky, skyline, crane, building, hoarding, ground], (draw) => draw());
  const cones = at(700, 850, 1.2, cone()) + at(790, 780, 0.9, cone()) + at(190, 770, 0.9, cone());
  const person = front ? at(500, 1330, 8.5, worker()) : at(645, 770, 0.95, worker());

  const image = new window.Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}"
      preserveAspectRatio="xMidYMid slice">${GRADIENTS}${site}${cones}${person}</svg>`,
  )}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d', { willReadFrequently: true }).drawImage(image, 0, 0);
  return (await fetch(canvas.toDataURL('image/jpeg', 0.95))).blob();
}
