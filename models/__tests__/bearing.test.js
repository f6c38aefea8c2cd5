import { lensBearing, rearBearing, smoothSample } from '../bearing';

const vector = ([x, y, z]) => ({ x, y, z });
const sample = (acceleration, field) => ({
  acceleration: vector(acceleration),
  magneticField: vector(field),
});

test.each([
  ['upright, facing north', [0, 1, 0], [0, -40, -30], 0],
  ['upright, facing south-west', [0, 1, 0], [21.21, -40, 21.21], 225],
  ['upright, facing east', [0, 1, 0], [-30, -40, 0], 90],
  ['top to the left, facing east', [1, 0, 0], [-40, 30, 0], 90],
  ['top to the right, facing east', [-1, 0, 0], [40, -30, 0], 90],
  ['upside down, facing east', [0, -1, 0], [30, 40, 0], 90],
  ['tilted up 30°', [0, 0.866, -0.5], [-21.21, -24.03, 38.37], 135],
  ['down 45° and rolled 20°', [0.242, 0.664, 0.707], [18.37, -25.5, -38.89], 300],
])('the rear lens of a phone held %s', (_, acceleration, field, bearing) => {
  expect(rearBearing(sample(acceleration, field))).toBe(bearing);
});

test('the front lens points the other way', () => {
  expect(lensBearing(90, 'front')).toBe(270);
});

test.each([
  [16, 0],
  [14, null],
])('%d° away from straight down, the bearing is %j', (degrees, bearing) => {
  const angle = (degrees * Math.PI) / 180;
  expect(rearBearing(sample([0, Math.sin(angle), Math.cos(angle)], [0, 20, -45]))).toBe(bearing);
});

test.each([
  [14, null],
  [16, 0],
  [89, 0],
  [91, null],
])('in a field of %d µT the bearing is %j', (strength, bearing) => {
  expect(rearBearing(sample([0, 1, 0], [0, 0, -strength]))).toBe(bearing);
});

test('smoothing either side of north gives north', () => {
  const smoothed = smoothSample(
    sample([0, 1, 0], [1, -40, -30]),
    sample([0, 1, 0], [-1, -40, -30]),
  );
  expect(rearBearing(smoothed)).toBe(0);
});
