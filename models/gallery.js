import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

const MIN_COLUMNS = 3;
const TILE_WIDTH = 150;

/** `[{ day, photos }]`, newest first, by the date at the place where each photo was taken. */
export function groupByDay(photos) {
  const byDay = groupBy(photos, (photo) => photo.day);
  const newestFirst = (a, b) => (a.createdAt < b.createdAt ? 1 : -1);
  return Object.keys(byDay)
    .sort()
    .reverse()
    .map((day) => ({ day, photos: byDay[day].sort(newestFirst) }));
}

export function columnsFor(width) {
  return Math.max(MIN_COLUMNS, Math.floor(width / TILE_WIDTH));
}

/** The grid as a list: each day's heading, then its photos a row at a time. */
export function gridRows(days, columns) {
  return days.flatMap(({ day, photos }) => [
    { type: 'heading', key: day, day, photos },
    ...chunk(photos, columns).map((row) => ({ type: 'tiles', key: row[0].id, photos: row })),
  ]);
}
