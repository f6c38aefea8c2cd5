import { metresBetween } from '../utils/coordinates';
import { DAY, isRecent } from '../utils/time';

// What the address and weather caches share: a list of { key, lat, lng, fetchedAt }, newest first.

const MAX_ENTRIES = 200;
const METRES_PER_DEGREE_OF_LATITUDE = 110000;

export function entryAt({ lat, lng }, now, decimals) {
  const key = `${lat.toFixed(decimals)},${lng.toFixed(decimals)}`;
  return { key, lat, lng, fetchedAt: new Date(now).toISOString() };
}

export function entriesNear(cache, fix, now, { metres, maxAge }) {
  return cache.filter(
    (entry) =>
      // The live stamp asks several times a second, so far entries are ruled out cheaply first.
      Math.abs(entry.lat - fix.lat) * METRES_PER_DEGREE_OF_LATITUDE <= metres &&
      isRecent(Date.parse(entry.fetchedAt), now, maxAge) &&
      metresBetween(entry, fix) <= metres,
  );
}

/** An expired entry is no use, and would only be a trail of where the user has been. */
export function withoutExpired(cache, now) {
  return cache.filter(({ fetchedAt }) => isRecent(Date.parse(fetchedAt), now, DAY));
}

export function withEntry(cache, entry) {
  const others = withoutExpired(cache, Date.parse(entry.fetchedAt)).filter(
    ({ key, language }) => key !== entry.key || language !== entry.language,
  );
  return [entry, ...others].slice(0, MAX_ENTRIES);
}

export function isCache(value) {
  return (
    Array.isArray(value) &&
    value.every((entry) => Number.isFinite(entry?.lat) && Number.isFinite(entry.lng))
  );
}
