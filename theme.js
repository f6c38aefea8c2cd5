const AMBER = '#FFAC32';
const INK = '#1C1A17';

const action = { action: AMBER, actionPressed: '#E8951A', onAction: INK };

export const lightColors = {
  ...action,
  page: '#F2F2F2',
  card: '#FFFFFF',
  selected: '#FFF1DB',
  divider: '#E3E0DB',
  text: INK,
  secondary: '#5E5952',
  accent: '#8A4B00',
  destructive: '#B3261E',
  outline: '#857F76',
};

export const darkColors = {
  ...action,
  page: '#121110',
  card: '#201E1B',
  selected: '#3A2A10',
  divider: '#36332E',
  text: '#F5F2ED',
  secondary: '#B5AFA5',
  accent: '#FFB84D',
  destructive: '#FF8A80',
  outline: '#8C867C',
};

/** For whatever lies over the camera or a photo, in both colour schemes. */
export const overlayColors = {
  page: '#000000',
  backing: 'rgba(0, 0, 0, 0.75)',
  text: '#FFFFFF',
  accent: AMBER,
  good: '#6FDC8C',
  bad: '#FF8A80',
  shutter: '#F5F2ED',
  outline: 'rgba(255, 255, 255, 0.25)',
};

export const stampColors = {
  backing: 'rgba(0, 0, 0, 0.6)',
  measured: '#FFFFFF',
  typed: '#FFD27A',
  rule: '#A8843F',
  typedBacking: 'rgba(0, 0, 0, 0.25)',
};

export const typography = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 14, lineHeight: 20 },
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { tile: 8, card: 10, sheet: 20, round: 999 };
export const size = { touch: 48, row: 56, form: 560 };
