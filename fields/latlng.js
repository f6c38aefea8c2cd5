import { FIX_MAX_AGE, isPoor } from '../models/fix';
import { formatCoordinates } from '../utils/coordinates';
import { formatTimeOfDay, isRecent } from '../utils/time';
import { formatLength } from '../utils/units';

/** A coarse fix may be minutes old, and then the stamp says from when it is. */
export function coarseNote({ fix, at, utcOffsetMin }, { use24h }, t) {
  if (isRecent(fix.at, at, FIX_MAX_AGE)) return t('stamp.approximate');
  const time = formatTimeOfDay({ at: fix.at, utcOffsetMin }, { use24h, seconds: false }, t);
  return t('stamp.approximateAsOf', { time });
}

export default {
  key: 'latlng',
  icon: 'locate-outline',
  row: 'latlng',
  needsFix: true,
  copyable: true,
  text(readings, settings, t) {
    const { fix } = readings;
    if (!fix) return null;
    const coordinates = formatCoordinates(fix, settings.coordFormat);
    if (fix.coarse) return `${coordinates} ${coarseNote(readings, settings, t)}`;
    if (isPoor(fix)) return `${coordinates} ±${formatLength(fix.accuracyM, settings.units)}`;
    return coordinates;
  },
};
