const METRES_PER_FOOT = 0.3048;

export function formatLength(metres, units) {
  if (units === 'imperial') return `${Math.round(metres / METRES_PER_FOOT)} ft`;
  return `${Math.round(metres)} m`;
}

/** A length in metres, with no more precision than `formatLength` gives it. */
export function roundLength(metres, units) {
  if (units !== 'imperial') return Math.round(metres);
  return Number((Math.round(metres / METRES_PER_FOOT) * METRES_PER_FOOT).toFixed(1));
}

export function formatMegabytes(bytes) {
  return `${(bytes / 1e6).toFixed(1)} MB`;
}

export function formatTemperature(celsius, units) {
  if (units === 'imperial') return `${Math.round(celsius * 1.8 + 32)}°F`;
  return `${Math.round(celsius)}°C`;
}
