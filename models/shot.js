import { formatTimestamp } from '../utils/time';

export const MAX_WAITING_SHOTS = 200;
export const MAX_ATTEMPTS = 2;

/** A shot on its way to the library. docs/storage.md describes each property. */
export function createShot(frozen) {
  return { ...frozen, attempts: 0, failed: false, unstamped: false, file: null, assetId: null };
}

/** `file` is noted just before the library is asked to save, which a kill may not have stopped. */
export const mayBeSaved = (shot) => shot.file !== null;

export function isShot(value) {
  return (
    typeof value?.id === 'string' &&
    Number.isFinite(value.readings?.at) &&
    Number.isInteger(value.attempts) &&
    value.settings?.fields != null
  );
}

/** The name holds the time, so that a capture is still worth stamping if its entry is lost. */
export function rawName({ id, readings }) {
  return `${id}_${readings.at}_${readings.utcOffsetMin}.jpg`;
}

/** A shot for a capture that has no entry. It claims nothing but its time. */
export function shotFromRawName(name, settings) {
  const [, id, at, utcOffsetMin] = /^([\da-f-]+)_(\d+)_(-?\d+)\.jpg$/.exec(name) ?? [];
  if (!id) return null;
  return createShot({
    id,
    captureUri: null,
    camera: null,
    orientation: 0,
    settings: { ...settings, customText: '' },
    readings: {
      at: Number(at),
      utcOffsetMin: Number(utcOffsetMin),
      locationOff: false,
      fix: null,
      address: null,
      weather: null,
      headingDeg: null,
    },
  });
}

export function fileName({ id, readings }) {
  const when = formatTimestamp(readings).replace(/[-:]/g, '').replace(' ', '_');
  return `Nalmark_${when}_${id.slice(0, 6)}.jpg`;
}
