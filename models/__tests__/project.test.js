import { translatorFor } from '../../locales';
import {
  createProject,
  createRow,
  filingUnder,
  finishDraft,
  nameProblem,
  recentValuesOf,
  startingRows,
} from '../project';

const t = translatorFor('ko');
const project = (changes) => ({ ...createProject('a'), ...changes });

test('the Korean construction board has the rows that sites expect', () => {
  expect(startingRows('construction', t).map(({ label }) => label)).toEqual([
    '공사명',
    '공종',
    '위치',
    '내용',
  ]);
});

test.each([
  [' ', 'projects.nameMissing'],
  [' 평촌  TOWER'.normalize('NFD'), 'projects.nameTaken'],
  ['평촌 Tower 2', null],
])('the name %j gives %j', (name, problem) => {
  expect(nameProblem(project({ name }), [{ id: 'b', name: '평촌 Tower' }])).toBe(problem);
});

test.each([
  ['Old name', 'New name'],
  ['The contract’s name', 'The contract’s name'],
])('after a rename, a 공사명 of %j is %j', (before, after) => {
  const draft = project({ name: 'New name ', rows: [createRow('공사명', before)] });
  expect(finishDraft(draft, 'Old name', t).rows[0].value).toBe(after);
});

test('empty rows are left off the board', () => {
  const rows = [createRow('공종', ' 철근 '), createRow('위치', '  ')];
  expect(filingUnder(project({ rows })).board.rows).toEqual([{ label: '공종', value: '철근' }]);
});

test('a row remembers its five latest values, each once', () => {
  expect(recentValuesOf({ value: 'c', recent: ['a', 'b', 'c', 'd', 'e', 'f'] })).toEqual([
    'c',
    'a',
    'b',
    'd',
    'e',
  ]);
});
