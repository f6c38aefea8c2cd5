import clamp from 'lodash/clamp';

// Rectangles are { x, y, width, height } on the camera screen.

/**
 * Where the camera's view goes. It always has the sensor's shape, because iOS crops the photo to
 * the view; to fill the screen it overflows.
 */
export function pictureRect({ screen, freeArea, portrait, wholeFrame }) {
  const shape = portrait ? { width: 3, height: 4 } : { width: 4, height: 3 };
  const pick = wholeFrame ? Math.min : Math.max;
  const scale = pick(screen.width / shape.width, screen.height / shape.height);
  const width = shape.width * scale;
  const height = shape.height * scale;

  if (!wholeFrame) {
    return { x: (screen.width - width) / 2, y: (screen.height - height) / 2, width, height };
  }
  return {
    x: clamp(freeArea.x + (freeArea.width - width) / 2, 0, screen.width - width),
    y: clamp(freeArea.y + (freeArea.height - height) / 2, 0, screen.height - height),
    width,
    height,
  };
}

export function overlap(a, b) {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  return {
    x,
    y,
    width: Math.max(0, Math.min(a.x + a.width, b.x + b.width) - x),
    height: Math.max(0, Math.min(a.y + a.height, b.y + b.height) - y),
  };
}
