import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

// A moment is { at, utcOffsetMin }, and a day is YYYY-MM-DD.

/** YYYY-MM-DD HH:mm:ss as the clocks showed it where it happened, wherever the phone is now. */
export function formatTimestamp({ at, utcOffsetMin }) {
  return new Date(at + utcOffsetMin * MINUTE).toISOString().slice(0, 19).replace('T', ' ');
}

export const dayOf = (moment) => formatTimestamp(moment).split(' ')[0];

export function formatDayAs(day, pattern, options) {
  // Noon, which no change to or from summer time moves into another day.
  return format(parseISO(`${day}T12:00`), pattern, options);
}

export function formatTimeOfDay(moment, { use24h, seconds = true }, t) {
  const [hour, minute, second] = formatTimestamp(moment).split(' ')[1].split(':');
  const rest = seconds ? `${minute}:${second}` : minute;
  if (use24h) return `${hour}:${rest}`;
  return t(Number(hour) < 12 ? 'stamp.am' : 'stamp.pm', {
    time: `${Number(hour) % 12 || 12}:${rest}`,
  });
}

export function formatUtcOffset(utcOffsetMin) {
  const minutes = Math.abs(utcOffsetMin);
  const parts = [Math.floor(minutes / 60), minutes % 60].map((part) =>
    String(part).padStart(2, '0'),
  );
  return (utcOffsetMin < 0 ? '-' : '+') + parts.join(':');
}

/** A time far ahead of the clock means that the clock was set back, so it is not recent either. */
export function isRecent(at, now, maxAge) {
  return Math.abs(now - at) < maxAge;
}
