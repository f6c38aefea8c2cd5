import uniqueId from 'lodash/uniqueId';
import { PixelRatio, StyleSheet } from 'react-native';
import { fakeJpeg } from '../__tests__/support/fakeJpeg';
import { isIos, phone, writeFile } from '../__tests__/support/phone';

export async function captureRef(view, options) {
  phone.encodes += 1;
  if (options.result !== 'tmpfile') phone.base64Encodes += 1;

  // As on iOS, a size in the options counts in points.
  const points = { ...StyleSheet.flatten(view.props.style), ...options };
  const blank = phone.snapshot === 'blank' || (isIos && !options.useRenderInContext);
  const jpeg = fakeJpeg({
    width: Math.round(points.width * PixelRatio.get()),
    height: Math.round(points.height * PixelRatio.get()),
    color: blank ? [0, 0, 0] : phone.scene.color,
    drawn: true,
  });

  const path = `${uniqueId(isIos ? '/tmp/' : '/cache/ReactNative-snapshot-image')}.jpg`;
  const uri = writeFile(`file://${path}`, phone.snapshot === 'cutOff' ? jpeg.slice(0, -2) : jpeg);
  return isIos ? path : uri;
}

/** iOS knows the file only by the bare path that it gave. */
export function releaseCapture(location) {
  phone.files.delete(isIos ? `file://${location}` : location);
}
