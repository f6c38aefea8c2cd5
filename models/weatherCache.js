import { MINUTE } from '../utils/time';
import { entriesNear, entryAt } from './placeCache';

const SAME_WEATHER_M = 1000;

function newestEntry(cache, { fix, now }, maxAge) {
  return entriesNear(cache, fix, now, { metres: SAME_WEATHER_M, maxAge })[0];
}

export function findWeather(cache, request) {
  const entry = newestEntry(cache, request, 60 * MINUTE);
  return entry ? { code: entry.code, tempC: entry.tempC } : null;
}

export function needsWeather(cache, request) {
  return !newestEntry(cache, request, 30 * MINUTE);
}

export function weatherEntry({ code, tempC }, { fix, now }) {
  return { ...entryAt(fix, now, 2), code: String(code), tempC };
}
