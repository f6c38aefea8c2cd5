import { examplePhoto } from '../../__tests__/support/examples';
import { columnsFor, groupByDay } from '../gallery';

const takenAt = (time, utcOffsetMin = 540) =>
  examplePhoto({ id: time, readings: { at: Date.parse(time), utcOffsetMin } });

test.each([
  ['00:30 in Seoul', takenAt('2027-01-08T00:30+09:00'), '2027-01-08'],
  ['23:30 in London', takenAt('2027-01-07T23:30Z', 0), '2027-01-07'],
])('a photo from %s is listed under the date there', (_, photo, day) => {
  expect(groupByDay([photo])[0].day).toBe(day);
});

test('a shot that was saved late takes its place by when it was taken', () => {
  const saved = ['2027-01-07T09:00+09:00', '2027-01-08T09:00+09:00', '2027-01-07T08:00+09:00'];
  const days = groupByDay(saved.map((time) => takenAt(time)));
  expect(days.map(({ photos }) => photos.map(({ id }) => id))).toEqual([
    [saved[1]],
    [saved[0], saved[2]],
  ]);
});

test.each([
  [320, 3],
  [430, 3],
  [820, 5],
])('a grid %d wide has %d columns', (width, columns) => {
  expect(columnsFor(width)).toBe(columns);
});
