import { roundAsPrinted } from '../utils/coordinates';
import { dayOf } from '../utils/time';
import { roundLength } from '../utils/units';
import { fileName } from './shot';

export const PAGE_SIZE = 100;
export const CAPTION_LIMIT = 500;

/** The Photo record of a shot and the stamp printed on it. docs/storage.md describes it. */
export function createPhoto(shot, { board, rows, fieldsShown }) {
  const { readings, settings } = shot;
  const { fix, address, weather } = readings;
  return {
    id: shot.id,
    uri: shot.assetId,
    assetId: shot.assetId,
    fileName: fileName(shot),
    ...shot.file,
    createdAt: new Date(readings.at).toISOString(),
    utcOffsetMin: readings.utcOffsetMin,
    day: dayOf(readings),
    orientation: shot.orientation,
    camera: shot.camera,
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    accuracyM: fix?.accuracyM ?? null,
    altitudeM: fix?.altitudeM ?? null,
    fixAt: fix ? new Date(fix.at).toISOString() : null,
    coarse: fix?.coarse ?? false,
    mocked: fix?.mocked ?? false,
    headingDeg: readings.headingDeg,
    address: address?.text ?? null,
    addressNear: address?.near ?? false,
    weatherCode: weather?.code ?? null,
    tempC: weather?.tempC ?? null,
    template: settings.template,
    coordFormat: settings.coordFormat,
    units: settings.units,
    fieldsShown,
    customText: rows.find(({ key }) => key === 'customText')?.text ?? null,
    rows,
    projectId: shot.filing?.projectId ?? null,
    number: shot.filing?.number ?? null,
    numberedIn: shot.filing?.projectId ?? null,
    board,
    caption: '',
  };
}

export function isPage(value) {
  const isPhoto = (photo) =>
    typeof photo?.id === 'string' &&
    typeof photo.createdAt === 'string' &&
    typeof photo.day === 'string' &&
    Array.isArray(photo.fieldsShown) &&
    Array.isArray(photo.rows);
  return Array.isArray(value) && value.every(isPhoto);
}

/** The readings that a record was made from, in the shape that fields take. */
export function readingsOf(photo) {
  const { lat, lng, accuracyM, altitudeM, coarse, mocked } = photo;
  const fix = { lat, lng, accuracyM, altitudeM, coarse, mocked, at: Date.parse(photo.fixAt) };
  return {
    at: Date.parse(photo.createdAt),
    utcOffsetMin: photo.utcOffsetMin,
    fix: lat == null ? null : fix,
    address: photo.address == null ? null : { text: photo.address, near: photo.addressNear },
    weather: photo.tempC == null ? null : { code: photo.weatherCode, tempC: photo.tempC },
    headingDeg: photo.headingDeg,
  };
}

/**
 * The values that may leave the phone with a photo: those that its stamp prints, and no more
 * precisely than it prints them. The rest are null.
 */
export function printedValues(photo) {
  const shows = (key) => photo.fieldsShown.includes(key);
  return {
    position: shows('latlng') ? roundAsPrinted(photo, photo.coordFormat) : null,
    altitudeM: shows('altitude') ? roundLength(photo.altitudeM, photo.units) : null,
    headingDeg: shows('compass') ? photo.headingDeg : null,
  };
}
