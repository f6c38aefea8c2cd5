// A turn is how far the phone is turned clockwise from upright: 0, 90, 180 or 270 degrees.

/** The turn that gravity shows, or null while the phone lies flat. */
export function turnFromAcceleration({ x, y, z }) {
  // Android's own test for lying flat, so that the overlay and the capture agree.
  if ((x * x + y * y) * 4 < z * z) return null;
  const quarters = Math.round(Math.atan2(-x, y) / (Math.PI / 2));
  return ((quarters + 4) % 4) * 90;
}

/** A size on the screen, as the person who holds the turned phone sees it. */
export function uprightSize({ width, height }, turn) {
  return turn % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** A movement on the screen, as the person who holds the turned phone sees it. */
export function uprightMovement({ x, y }, turn) {
  'worklet';
  if (turn === 90) return { x: -y, y: x };
  if (turn === 180) return { x: -x, y: -y };
  if (turn === 270) return { x: y, y: -x };
  return { x, y };
}
