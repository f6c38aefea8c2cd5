import reducer, { filterChanged } from '../filter';

test('a later range can be picked start first', () => {
  const picks = [
    { from: '2026-12-01', to: '2026-12-07' },
    { from: '2026-12-14' },
    { to: '2026-12-20' },
  ];
  expect(picks.map((pick) => filterChanged(pick)).reduce(reducer, undefined)).toMatchObject({
    from: '2026-12-14',
    to: '2026-12-20',
  });
});
