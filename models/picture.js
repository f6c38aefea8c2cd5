// Android cannot draw a bitmap of over 26 MP, and the stage holds two at once.
const MAX_PIXELS = 17e6;

export const shortSideOf = ({ width, height }) => Math.min(width, height);

export function scaleSize({ width, height }, scale) {
  return { width: Math.floor(width * scale), height: Math.floor(height * scale) };
}

/** The size to shrink a capture to before stamping, or null when it can stay as it is. */
export function reducedSize(capture) {
  const pixels = capture.width * capture.height;
  return pixels > MAX_PIXELS ? scaleSize(capture, Math.sqrt(MAX_PIXELS / pixels)) : null;
}

/**
 * Lies under the photo on the stage and shows only if the photo was not drawn. Black would not
 * do: a stamp on black has the same average colour as a stamp on a dim photo.
 */
export const TELLTALE_COLOR = '#FF00FF';

const light = (channel) => (channel / 255) ** 2.2;

/**
 * Whether a snapshot can be the capture with a stamp on it, going by their average [r, g, b].
 * The darkest backing leaves a quarter of a channel's value, and the most text adds an eighth of
 * full light.
 */
export function showsCapture(snapshotColor, captureColor) {
  return captureColor.every((before, channel) => {
    const after = snapshotColor[channel];
    return after >= before / 4 - 2 && light(after) <= light(before) + 1 / 8;
  });
}
