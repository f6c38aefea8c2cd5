import { printedValues, readingsOf } from '../../models/photo';
import { formatCoordinates } from '../../utils/coordinates';

/**
 * All that an export may say about a photo. Formats get this and not the record, so they can hold
 * a place only where the stamp prints it, and with the stamp's own "Near", "approx." or "±".
 */
export default function entryOf(photo, projects, t) {
  const printed = (key) => photo.rows.find((row) => row.key === key)?.text ?? '';
  const nameOf = (projectId) => projects.find(({ id }) => id === projectId)?.name;
  const wasMoved = photo.numberedIn && photo.numberedIn !== photo.projectId;
  const values = printedValues(photo);
  const bareCoordinates = values.position ? formatCoordinates(photo, photo.coordFormat) : '';
  const { at, utcOffsetMin } = readingsOf(photo);

  return {
    assetId: photo.assetId,
    fileName: photo.fileName,
    moment: { at, utcOffsetMin },
    day: photo.day,
    project: nameOf(photo.projectId) ?? '',
    number: photo.number ?? null,
    numberedIn: wasMoved ? (nameOf(photo.numberedIn) ?? t('exports.deletedProject')) : '',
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

/** A photo that was moved keeps its number, which its new project may have given out too. */
export function numberText({ number, numberedIn }, t) {
  if (!number) return '';
  return t('board.number', { number }) + (numberedIn && ` (${numberedIn})`);
}

/** A caption can have any number of lines, and a page can't. */
export const captionLine = ({ caption }) => caption.replace(/\s*\n\s*/g, ' / ');
