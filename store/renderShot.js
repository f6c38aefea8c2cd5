import composeStamp from '../fields/composeStamp';
import { UPRIGHT, buildExif, readOrientation, shownSize } from '../models/exif';
import { createPhoto } from '../models/photo';
import { reducedSize, showsCapture } from '../models/picture';
import inTime from '../utils/inTime';
import { hasEndMarker, readPixelSize, replaceMetadata, withoutTrailer } from '../utils/jpeg';
import { rawUriOf } from './shots';

const NO_STAMP = { board: null, rows: [], fieldsShown: [] };

const stampOf = (shot) => (shot.unstamped ? NO_STAMP : composeStamp(shot));

export const photoOf = (shot) => createPhoto(shot, stampOf(shot));

async function openWithinLimit(uri, images) {
  const image = await images.open(uri);
  const size = reducedSize(image);
  if (!size) return image;
  try {
    return await images.resize(image, size);
  } finally {
    image.release();
  }
}

async function snapshotOnStage(shot, stage, { files, images, takeSnapshot }) {
  const image = await inTime(openWithinLimit(rawUriOf(shot, files), images));
  try {
    const { width, height } = image;
    const { posX, posY } = shot.settings;
    const view = await stage.show({ image, width, height, posX, posY, stamp: stampOf(shot) });
    return await inTime(takeSnapshot(view));
  } finally {
    stage.clear();
    image.release();
  }
}

async function stampedJpeg(shot, stage, services) {
  const { files, images } = services;
  const snapshot = await snapshotOnStage(shot, stage, services);
  try {
    const [jpeg, snapshotColor, captureColor] = await Promise.all([
      files.read(snapshot.uri),
      inTime(images.averageColor(snapshot.uri)),
      inTime(images.averageColor(rawUriOf(shot, files))),
    ]);
    if (!hasEndMarker(jpeg)) throw new Error('The snapshot is cut off');
    if (!showsCapture(snapshotColor, captureColor)) throw new Error('The snapshot is blank');
    return jpeg;
  } finally {
    snapshot.release();
  }
}

/** The finished file of a shot, as `{ jpeg, width, height }`: one decode and one encode. */
export default async function renderShot(shot, stage, services) {
  // Saving without a stamp is the way out when drawing fails, so it leaves the pixels alone.
  const picture = shot.unstamped
    ? withoutTrailer(await services.files.read(rawUriOf(shot, services.files)))
    : await stampedJpeg(shot, stage, services);
  const pixels = {
    ...readPixelSize(picture),
    orientation: shot.unstamped ? readOrientation(picture) : UPRIGHT,
  };
  return { jpeg: replaceMetadata(picture, buildExif(photoOf(shot), pixels)), ...shownSize(pixels) };
}
