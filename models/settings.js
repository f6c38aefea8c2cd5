import { limitText } from '../utils/text';
import { FIELD_KEYS, PRESETS, TEMPLATES, switchOn } from './templates';

export const TEXT_LIMIT = 60;
export const DEFAULT_POSITION = { posX: 0, posY: 1 };

export const DEFAULT_SETTINGS = {
  template: 'standard',
  fields: switchOn(PRESETS.standard),
  customText: '',
  ...DEFAULT_POSITION,
  textSize: 'M',
  dateFormat: 'YYYY-MM-DD',
  use24h: true,
  coordFormat: 'decimal',
  units: 'metric',
  language: 'system',
  onboardingDone: false,
  wholeFrame: false,
  flash: 'off',
  adConsent: false,
  exportFormat: 'report',
  reportTitle: '',
  ledgerTitle: '',
  exportCompany: '',
  exportAuthor: '',
  photosPerPage: 2,
};

export const CHOICES = {
  template: TEMPLATES,
  textSize: ['S', 'M', 'L'],
  dateFormat: ['YYYY-MM-DD', 'DD/MM/YYYY', 'MM/DD/YYYY'],
  use24h: [true, false],
  coordFormat: ['decimal', 'dms'],
  units: ['metric', 'imperial'],
  language: ['system', 'ko', 'en'],
  flash: ['off', 'auto', 'on'],
  photosPerPage: [1, 2, 4],
};

function isValid(key, value) {
  if (typeof value !== typeof DEFAULT_SETTINGS[key]) return false;
  if (key in CHOICES) return CHOICES[key].includes(value);
  if (key in DEFAULT_POSITION) return value >= 0 && value <= 1;
  if (key === 'fields') return FIELD_KEYS.every((field) => typeof value?.[field] === 'boolean');
  if (typeof value === 'string') return value === limitText(value, TEXT_LIMIT);
  return true;
}

/** Keeps every stored setting that is valid. One that is absent or damaged takes its default. */
export function restoreSettings(stored) {
  const settings = { ...DEFAULT_SETTINGS };
  let damaged = false;
  for (const key of Object.keys(settings)) {
    if (isValid(key, stored[key])) settings[key] = stored[key];
    else if (key in stored) damaged = true;
  }
  return { settings, damaged };
}
