import uniq from 'lodash/uniq';
import { foldText, tidySpaces } from '../utils/text';

export const NAME_LIMIT = 60;
export const LABEL_LIMIT = 20;
export const VALUE_LIMIT = 60;
export const MAX_ROWS = 6;
export const PHASES = ['before', 'during', 'after'];
const RECENT_VALUES = 5;

/** Rows to start a board with, as keys of `board.labels`. */
export const STARTING_SETS = {
  construction: ['project', 'trade', 'location', 'description'],
  inspection: ['site', 'item', 'result', 'inspector'],
  delivery: ['order', 'recipient', 'leftAt', 'driver'],
};

export const createRow = (label = '', value = '') => ({ label, value, recent: [] });

export function createProject(id) {
  return { id, name: '', nextNumber: 1, printBoard: true, phase: null, rows: [] };
}

export function startingRows(set, t) {
  return STARTING_SETS[set].map((key) => createRow(t(`board.labels.${key}`)));
}

/** Why a project can't have this name, as a translation key, or null. */
export function nameProblem({ id, name }, projects) {
  if (!tidySpaces(name)) return 'projects.nameMissing';
  const isTaken = projects.some(
    (other) => other.id !== id && foldText(other.name) === foldText(name),
  );
  return isTaken ? 'projects.nameTaken' : null;
}

/**
 * A project as it is stored after its form. Rows with no label go, and the row that names the
 * project follows the name until the user has written something else there.
 */
export function finishDraft(draft, previousName, t) {
  const name = tidySpaces(draft.name);
  const rows = draft.rows
    .map((row) => ({ ...row, label: tidySpaces(row.label) }))
    .filter(({ label }) => label)
    .map((row) => {
      const followsName = row.label === t('board.labels.project') && row.value === previousName;
      return followsName ? { ...row, value: name } : row;
    });
  return { id: draft.id, printBoard: draft.printBoard, name, rows };
}

/** What a shot taken now takes from a project. */
export function filingUnder({ id, nextNumber, printBoard, phase, rows }) {
  const filled = rows
    .map(({ label, value }) => ({ label, value: tidySpaces(value) }))
    .filter(({ value }) => value);
  return { projectId: id, number: nextNumber, board: printBoard ? { phase, rows: filled } : null };
}

export function recentValuesOf({ value, recent }) {
  return uniq([tidySpaces(value), ...recent].filter(Boolean)).slice(0, RECENT_VALUES);
}

export function isProjectList(value) {
  const isRow = (row) =>
    typeof row?.label === 'string' && typeof row.value === 'string' && Array.isArray(row.recent);
  const isProject = (project) =>
    typeof project?.id === 'string' &&
    typeof project.name === 'string' &&
    Number.isInteger(project.nextNumber) &&
    project.rows.every(isRow);
  return value.list.every(isProject);
}
