import { reducedSize, showsCapture } from '../picture';

test('a capture of 17 MP keeps its size', () => {
  expect(reducedSize({ width: 5000, height: 3400 })).toBeNull();
});

test('a capture of 50 MP is scaled to fit 17', () => {
  expect(reducedSize({ width: 8160, height: 6120 })).toEqual({ width: 4760, height: 3570 });
});

test.each([
  ['daylight under a small stamp', [150, 140, 120], [146, 137, 118]],
  ['daylight under the largest stamp', [150, 140, 120], [112, 104, 88]],
  ['a black night under white text', [1, 1, 2], [34, 34, 34]],
  ['a black night with no stamp', [1, 1, 2], [0, 0, 0]],
  ['a torch beam under the stamp', [40, 38, 30], [17, 16, 13]],
  ['a magenta wall', [240, 10, 240], [232, 30, 232]],
])('%s passes as the capture', (_, capture, snapshot) => {
  expect(showsCapture(snapshot, capture)).toBe(true);
});

test.each([
  ['all black for daylight', [150, 140, 120], [0, 0, 0]],
  ['all black for a dim attic', [22, 18, 14], [0, 0, 0]],
  ['all white for a pale wall', [220, 220, 215], [255, 255, 255]],
  ['the stamp alone for a dim attic', [22, 18, 14], [247, 30, 247]],
  ['the stamp alone for snow', [245, 245, 250], [247, 30, 247]],
])('%s is a blank snapshot', (_, capture, snapshot) => {
  expect(showsCapture(snapshot, capture)).toBe(false);
});
