import { NO_FILTER, NO_PROJECT, filterDays } from '../search';

const PROJECTS = [{ id: 'tower', name: 'Riverside Tower' }];
const board = (value) => ({ phase: null, rows: [{ label: '공종', value }] });
const DAYS = [
  {
    day: '2027-01-07',
    photos: [
      { id: 'address', address: '12 Rue de l’Église, Łódź' },
      { id: 'text', customText: 'East façade', projectId: 'tower' },
    ],
  },
  {
    day: '2027-01-06',
    photos: [{ id: 'board', board: board('3층 복도 철근'), projectId: 'gone' }],
  },
  { day: '2027-01-05', photos: [{ id: 'caption', caption: 'Crack (2 mm)\nnear 6” pipe, 101 동' }] },
];

function found(filter) {
  const days = filterDays(DAYS, { ...NO_FILTER, ...filter }, PROJECTS);
  return days.flatMap(({ photos }) => photos.map(({ id }) => id));
}

test.each([
  ["L'EGLISE lodz", 'address'],
  ['facade', 'text'],
  ['  east \u00a0 FAÇADE\u200b ', 'text'],
  ['ｅａｓｔ', 'text'],
  ['riverside', 'text'],
  ['tower east', 'text'],
  ['철근', 'board'],
  ['철근'.normalize('NFD'), 'board'],
  ['3층복도', 'board'],
  ['철근 3층', 'board'],
  ['(2 mm) near', 'caption'],
  ['6" 101동', 'caption'],
])('%j finds the photo by its %s', (query, id) => {
  expect(found({ query })).toEqual([id]);
});

test.each(['보', '공종', 'east crack', '.*', 'null'])('%j finds nothing', (query) => {
  expect(found({ query })).toEqual([]);
});

test('a query of only spaces hides nothing', () => {
  expect(found({ query: '  ' })).toHaveLength(4);
});

test('both ends of a date range are included', () => {
  expect(found({ from: '2027-01-05', to: '2027-01-06' })).toEqual(['board', 'caption']);
});

test('a project filter keeps only its photos', () => {
  expect(found({ projectId: 'tower' })).toEqual(['text']);
});

test('a deleted project’s photos count as having none', () => {
  expect(found({ projectId: NO_PROJECT })).toEqual(['address', 'board', 'caption']);
});
