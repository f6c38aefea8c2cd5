import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Formats a moment as the clocks showed it where it happened, wherever the phone is now. */
export function formatMoment({ at, utcOffsetMin }, pattern) {
  return format(new UTCDate(at + utcOffsetMin * MINUTE), pattern);
}

export function dayOf(moment) {
  return formatMoment(moment, 'yyyy-MM-dd');
}

export function formatTimestamp(moment) {
  return formatMoment(moment, 'yyyy-MM-dd HH:mm:ss');
}

export function formatTimeOfDay(moment, { use24h, seconds = true }, t) {
  const rest = seconds ? 'mm:ss' : 'mm';
  if (use24h) return formatMoment(moment, `HH:${rest}`);
  return t(`stamp.${formatMoment(moment, 'aaa')}`, { time: formatMoment(moment, `h:${rest}`) });
}

export function formatUtcOffset(utcOffsetMin) {
  const sign = utcOffsetMin < 0 ? '-' : '+';
  return sign + format(new UTCDate(Math.abs(utcOffsetMin) * MINUTE), 'HH:mm');
}

/** A time far ahead of the clock means that the clock was set back, so it is not recent either. */
export function isRecent(at, now, maxAge) {
  return Math.abs(now - at) < maxAge;
}
