// Vectors are in the phone's axes with Android's signs: lying face up, acceleration is z = +1.

const STEEPEST_TILT = 0.966; // Within 15° of straight up or down, the lens has no bearing.
// The Earth's field is 20 to 70 µT. Far outside that, steel or a magnet is what is being measured.
const WEAKEST_FIELD = 15;
const STRONGEST_FIELD = 90;
const SMOOTHING = 0.5;

const length = ({ x, y, z }) => Math.hypot(x, y, z);

function unit(vector) {
  const size = length(vector);
  return { x: vector.x / size, y: vector.y / size, z: vector.z / size };
}

function cross(a, b) {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function blend(previous, next) {
  const mix = (axis) => previous[axis] + (next[axis] - previous[axis]) * SMOOTHING;
  return { x: mix('x'), y: mix('y'), z: mix('z') };
}

/** Smooths the vectors, since the average of the angles 359° and 1° would be south. */
export function smoothSample(previous, next) {
  if (!previous) return next;
  return {
    acceleration: blend(previous.acceleration, next.acceleration),
    magneticField: blend(previous.magneticField, next.magneticField),
  };
}

/** Where the rear lens points, in whole degrees from magnetic north, or null. */
export function rearBearing({ acceleration, magneticField }) {
  const strength = length(magneticField);
  if (strength < WEAKEST_FIELD || strength > STRONGEST_FIELD) return null;

  const up = unit(acceleration);
  if (Math.abs(up.z) > STEEPEST_TILT) return null;

  const east = unit(cross(magneticField, up));
  const north = cross(up, east);
  const degrees = (Math.atan2(-east.z, -north.z) * 180) / Math.PI;
  return Number.isNaN(degrees) ? null : Math.round(degrees + 360) % 360;
}

export function lensBearing(rearDeg, camera) {
  if (rearDeg == null) return null;
  return camera === 'front' ? (rearDeg + 180) % 360 : rearDeg;
}
