import { getDistance } from 'geolib';
import round from 'lodash/round';

const TENTHS_PER_DEGREE = 36000;

export function metresBetween(from, to) {
  return getDistance({ lat: from.lat, lng: from.lng }, { lat: to.lat, lng: to.lng }, 0.1);
}

/** Splits an angle into whole degrees, minutes and parts of a second, carrying what rounds up. */
export function splitDegrees(angle, partsPerSecond) {
  const perMinute = 60 * partsPerSecond;
  const total = Math.round(Math.abs(angle) * 60 * perMinute);
  return {
    degrees: Math.floor(total / (60 * perMinute)),
    minutes: Math.floor(total / perMinute) % 60,
    parts: total % perMinute,
  };
}

function formatDms(angle, hemisphere) {
  const { degrees, minutes, parts } = splitDegrees(angle, 10);
  const seconds = (parts / 10).toFixed(1).padStart(4, '0');
  return `${degrees}°${String(minutes).padStart(2, '0')}′${seconds}″${hemisphere}`;
}

export const formatLatitudeDms = (lat) => formatDms(lat, lat < 0 ? 'S' : 'N');
export const formatLongitudeDms = (lng) => formatDms(lng, lng < 0 ? 'W' : 'E');

const printsDms = (fix, coordFormat) => coordFormat === 'dms' && !fix.coarse;
const decimalsOf = (fix) => (fix.coarse ? 2 : 5);

/** The position with no more precision than the stamp gives it. */
export function roundAsPrinted(fix, coordFormat) {
  const roundAngle = printsDms(fix, coordFormat)
    ? (angle) => round(Math.round(angle * TENTHS_PER_DEGREE) / TENTHS_PER_DEGREE, 7)
    : (angle) => round(angle, decimalsOf(fix));
  return { lat: roundAngle(fix.lat), lng: roundAngle(fix.lng) };
}

export function formatCoordinates(fix, coordFormat) {
  const { lat, lng } = roundAsPrinted(fix, coordFormat);
  if (printsDms(fix, coordFormat)) return `${formatLatitudeDms(lat)}, ${formatLongitudeDms(lng)}`;
  return `${lat.toFixed(decimalsOf(fix))}, ${lng.toFixed(decimalsOf(fix))}`;
}
