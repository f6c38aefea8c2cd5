import uniq from 'lodash/uniq';

const NAME_LENGTH = 40;

export const joinParts = (parts, separator = ' · ') => parts.filter(Boolean).join(separator);

/** The first and the last day of some photos, or the only one. */
export function dayRange(photos) {
  const days = uniq(photos.map(({ day }) => day)).sort();
  return uniq([days[0], days.at(-1)]);
}

export const projectNames = (entries) =>
  uniq(entries.map(({ project }) => project)).filter(Boolean);

/** Such as Riverside-Tower_Report_2027-01-07.pdf. Only letters and digits of a name get in. */
export function exportName(format, { entries, details, t }) {
  const projects = uniq(entries.map(({ project }) => project));
  const subject = (projects.length === 1 && projects[0]) || details.title;
  const words = subject.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? ['Nalmark'];
  const name = [...words.join('-')].slice(0, NAME_LENGTH).join('');
  return `${[name, t(`exports.${format.key}.fileName`), ...dayRange(entries)].join('_')}.${format.extension}`;
}
