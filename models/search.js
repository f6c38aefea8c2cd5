import { foldText } from '../utils/text';

export const NO_PROJECT = 'none';
export const NO_FILTER = { query: '', projectId: null, from: null, to: null };

// A record never changes in place, so its folded text stays right for as long as it exists.
const searchTexts = new WeakMap();

export function searchTextOf(photo) {
  let text = searchTexts.get(photo);
  if (text === undefined) {
    const { address, customText, caption, board } = photo;
    const boardValues = board?.rows.map(({ value }) => value) ?? [];
    text = foldText([address, customText, caption, board?.phase, ...boardValues].join(' | '));
    searchTexts.set(photo, text);
  }
  return text;
}

function hasWord(word, projects) {
  const named = projects.filter(({ name }) => foldText(name).includes(word));
  const ids = new Set(named.map(({ id }) => id));
  return (photo) => searchTextOf(photo).includes(word) || ids.has(photo.projectId);
}

function isIn(projectId, projects) {
  if (projectId !== NO_PROJECT) return (photo) => photo.projectId === projectId;
  // Photos keep the id of a deleted project, which counts as having none.
  const ids = new Set(projects.map(({ id }) => id));
  return (photo) => !ids.has(photo.projectId);
}

/** The days and photos that are within the filters and have every word of the query. */
export function filterDays(days, { query, projectId, from, to }, projects) {
  const words = query.split(/\s+/).map(foldText).filter(Boolean);
  const tests = words.map((word) => hasWord(word, projects));
  if (projectId) tests.unshift(isIn(projectId, projects));

  return days
    .filter(({ day }) => (!from || day >= from) && (!to || day <= to))
    .map(({ day, photos }) => ({
      day,
      photos: tests.reduce((left, test) => left.filter(test), photos),
    }))
    .filter(({ photos }) => photos.length > 0);
}
