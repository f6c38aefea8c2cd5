import { roundAsPrinted } from '../utils/coordinates';
import { MINUTE, SECOND, isRecent } from '../utils/time';

// A fix is { lat, lng, accuracyM, altitudeM, mocked, coarse, at }.

export const FIX_MAX_AGE = 30 * SECOND;
export const FIX_WAIT = 3 * SECOND;
// Phones deliver only a few coarse fixes an hour.
const COARSE_FIX_MAX_AGE = 20 * MINUTE;
const GOOD_FIX_HOLD = 10 * SECOND;
const POOR_ACCURACY_M = 100;

export const isPoor = (fix) => fix.accuracyM > POOR_ACCURACY_M;

export function isFresh(fix, now) {
  if (!fix) return false;
  // One from the future is from before the clock was set back, so it gets no long life.
  return isRecent(fix.at, now, fix.coarse && fix.at < now ? COARSE_FIX_MAX_AGE : FIX_MAX_AGE);
}

function outranks(good, other, now) {
  return isPoor(other) && other.accuracyM > good.accuracyM && isRecent(good.at, now, GOOD_FIX_HOLD);
}

/** Whether a fix that just arrived should take the place of the current one. */
export function replaces(next, current, now) {
  if (!isFresh(next, now)) return false;
  if (!isFresh(current, now)) return true;
  if (outranks(current, next, now)) return false;
  return outranks(next, current, now) || next.at >= current.at || current.at > now;
}

/** What may be kept of a fix when the user allows only an approximate location. */
export function coarsen(fix) {
  const coarse = { ...fix, coarse: true, altitudeM: null };
  return { ...coarse, ...roundAsPrinted(coarse) };
}
