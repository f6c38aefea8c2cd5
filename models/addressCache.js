import minBy from 'lodash/minBy';
import { metresBetween } from '../utils/coordinates';
import { DAY } from '../utils/time';
import { isPoor } from './fix';
import { entriesNear, entryAt } from './placeCache';

const SAME_PLACE_M = 25;
const NEARBY_M = 200;

// The phone's geocoder answers in the system's language, whichever one it is asked for.
function nearestEntry(cache, { fix, language, systemLanguage, now }) {
  const usable = entriesNear(cache, fix, now, { metres: NEARBY_M, maxAge: DAY }).filter(
    (entry) =>
      entry.language === language &&
      entry.systemLanguage === systemLanguage &&
      entry.areaOnly === fix.coarse,
  );
  return minBy(usable, (entry) => metresBetween(entry, fix));
}

const isAt = (entry, fix) => metresBetween(entry, fix) <= SAME_PLACE_M;

/** The address to print for a fix. `near` is set when it may be the neighbour's door. */
export function findAddress(cache, request) {
  const entry = nearestEntry(cache, request);
  if (!entry) return null;
  return { text: entry.address, near: !isAt(entry, request.fix) || isPoor(request.fix) };
}

export function needsAddress(cache, request) {
  const entry = nearestEntry(cache, request);
  return !entry || !isAt(entry, request.fix);
}

export function addressEntry(address, { fix, language, systemLanguage, now }) {
  return { ...entryAt(fix, now, 4), language, systemLanguage, areaOnly: fix.coarse, address };
}
