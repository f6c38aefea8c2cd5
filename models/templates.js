const MINIMAL = ['date', 'time', 'address'];
const STANDARD = [...MINIMAL, 'latlng', 'altitude'];
const PRO = [...STANDARD, 'compass', 'weather', 'customText'];

export const PRESETS = { minimal: MINIMAL, standard: STANDARD, pro: PRO };
export const TEMPLATES = [...Object.keys(PRESETS), 'custom'];
export const FIELD_KEYS = PRO;

/** `{ date: true, time: false, ... }` with exactly these keys on. */
export function switchOn(keys) {
  return Object.fromEntries(FIELD_KEYS.map((key) => [key, keys.includes(key)]));
}
