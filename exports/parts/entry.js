import { printedValues, readingsOf } from '../../models/photo';
import { formatCoordinates } from '../../utils/coordinates';

/**
 * All that an export may say about a photo. Formats get this and not the record, so they can hold
 * a place only where the stamp prints it, and with the stamp's own "Near", "approx." or "±".
 */
export default function entryOf(photo, projects) {
  const printed = (key) => photo.rows.find((row) => row.key === key)?.text ?? '';
  const values = printedValues(photo);
  const bareCoordinates = values.position ? formatCoordinates(photo, photo.coordFormat) : '';
  const { at, utcOffsetMin } = readingsOf(photo);

  return {
    assetId: photo.assetId,
    fileName: photo.fileName,
    moment: { at, utcOffsetMin },
    day: photo.day,
    project: projects.find(({ id }) => id === photo.projectId)?.name ?? '',
    number: photo.number ?? null,
    phase: photo.board?.phase ?? '',
    boardRows: photo.board?.rows ?? [],
    ...values,
    address: printed('address'),
    coordinates: printed('latlng'),
    positionNote: printed('latlng').replace(bareCoordinates, '').trim(),
    simulated: printed('simulated'),
    conditions: printed('conditions'),
    hasWeather: photo.fieldsShown.includes('weather'),
    customText: printed('customText'),
    caption: photo.caption ?? '',
  };
}
