import uniq from 'lodash/uniq';
import { formatTimestamp, formatUtcOffset } from '../../utils/time';
import { joinParts } from './summary';

export const pathInZip = ({ fileName }) => `photos/${fileName}`;

/** One row for each photo, with the columns that docs/exports.md describes. */
export default function tableOf(entries) {
  const labels = uniq(entries.flatMap(({ boardRows }) => boardRows.map(({ label }) => label)));
  const boardColumn = ({ boardRows }, label) => [
    `board: ${label}`,
    joinParts(boardRows.filter((row) => row.label === label).map(({ value }) => value)),
  ];

  return entries.map((entry) => ({
    file: pathInZip(entry),
    taken: formatTimestamp(entry.moment),
    time_zone: `UTC${formatUtcOffset(entry.moment.utcOffsetMin)}`,
    project: entry.project,
    number: entry.number,
    numbered_in: entry.numberedIn,
    address: entry.address,
    latitude: entry.position?.lat ?? null,
    longitude: entry.position?.lng ?? null,
    position_note: joinParts([entry.positionNote, entry.simulated]),
    altitude_m: entry.altitudeM,
    heading_deg: entry.headingDeg,
    conditions: entry.conditions,
    weather_source: entry.hasWeather ? 'Open-Meteo.com (CC BY 4.0)' : '',
    custom_text: entry.customText,
    caption: entry.caption,
    stage: entry.phase,
    ...Object.fromEntries(labels.map((label) => boardColumn(entry, label))),
  }));
}
