import { captureRef, releaseCapture } from 'react-native-view-shot';

// iOS reads width and height as points, so the view's size sets the output instead. Its default
// renderer gives a blank image for a view this large.
const OPTIONS = { format: 'jpg', quality: 0.92, result: 'tmpfile', useRenderInContext: true };

/** Encodes a view as a temporary JPEG file, which `release` deletes. */
export default async function takeSnapshot(view) {
  const location = await captureRef(view, OPTIONS);
  return {
    // iOS gives a bare path.
    uri: location.startsWith('/') ? `file://${location}` : location,
    release: () => releaseCapture(location),
  };
}
