import composeStamp from '../../fields/composeStamp';
import { createPhoto } from '../../models/photo';
import { DEFAULT_SETTINGS } from '../../models/settings';
import { PRESETS, switchOn } from '../../models/templates';
import { NOW } from './phone';

export const FIX = {
  lat: 37.5665,
  lng: 126.978,
  accuracyM: 8,
  altitudeM: 38,
  mocked: false,
  coarse: false,
  at: NOW,
};

export const latitudeNorthBy = (metres) => FIX.lat + metres / 111_250;

/** A shot at Seoul City Hall with every reading. `only` switches on just those fields. */
export function exampleShot({
  template = 'standard',
  only,
  fix,
  readings,
  settings,
  ...rest
} = {}) {
  return {
    id: 'a1b2c3d4-0000-4000-8000-000000000001',
    assetId: 'asset-1',
    camera: 'rear',
    orientation: 0,
    file: { width: 3024, height: 4032, bytes: 3e6 },
    settings: {
      ...DEFAULT_SETTINGS,
      language: 'en',
      template: only ? 'custom' : template,
      fields: switchOn(only ?? PRESETS[template]),
      ...settings,
    },
    readings: {
      at: NOW,
      utcOffsetMin: 540,
      locationOff: false,
      fix: { ...FIX, ...fix },
      address: { text: '110 Sejong-daero, Jung-gu, Seoul', near: false },
      weather: { code: '3', tempC: 3.4 },
      headingDeg: 92,
      ...readings,
    },
    ...rest,
  };
}

export function examplePhoto(options) {
  const shot = exampleShot(options);
  return createPhoto(shot, composeStamp(shot));
}
