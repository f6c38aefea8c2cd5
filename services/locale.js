import { getCalendars, getLocales } from 'expo-localization';
import memoize from 'lodash/memoize';
import { MINUTE } from '../utils/time';

/** The languages that the system gives the app, best first, and the phone's region. */
export function read() {
  const locales = getLocales();
  return {
    languages: locales.map(({ languageCode }) => languageCode),
    region: locales[0].regionCode,
  };
}

const systemZone = () => getCalendars()[0].timeZone;
const ZONE_AT_LAUNCH = systemZone();

const clockIn = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    }),
);

/**
 * Minutes ahead of UTC at a moment. Hermes keeps the time zone that it started with
 * (facebook/hermes#1751), so after a change of zone `Date` would give the old local time.
 */
export function utcOffsetMin(at) {
  const zone = systemZone();
  if (zone === ZONE_AT_LAUNCH) return 0 - new Date(at).getTimezoneOffset();

  const [month, day, year, hour, minute] = clockIn(zone).format(at).match(/\d+/g).map(Number);
  // Without a 12-hour clock, en-US writes midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE - Math.floor(at / MINUTE);
}
