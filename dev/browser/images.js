import { Image } from 'expo-image';
import uniqueId from 'lodash/uniqueId';
import takeRealSnapshot from '../../services/snapshot';
import { getConditions } from '../conditions';
import { blobAt, files, putBlob, urlOf } from './disk';

export const openImages = new Set();

function canvasOf(bitmap, { width, height } = bitmap) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas;
}

/** As a data URL, because `toBlob` can wait seconds for the browser to be idle. */
async function encode(blob, quality, size) {
  return canvasOf(await createImageBitmap(blob), size).toDataURL('image/jpeg', quality);
}

/** An image that expo-image can show. The browser applies the EXIF orientation by itself. */
async function imageOf(blob) {
  const url = URL.createObjectURL(blob);
  const image = await Image.loadAsync(url).finally(() => URL.revokeObjectURL(url));
  openImages.add(image);
  const release = () => openImages.delete(image) && URL.revokeObjectURL(image.uri);
  return Object.assign(image, { blob, release });
}

export const images = {
  sourceOf: (uri) => urlOf(uri),
  open: async (uri) => imageOf(blobAt(uri)),
  async resize({ blob }, size) {
    return imageOf(await (await fetch(await encode(blob, 1, size))).blob());
  },
  async toBase64({ blob }, quality) {
    return (await encode(blob, quality)).split(',')[1];
  },
  async averageColor(uri) {
    const dot = canvasOf(await createImageBitmap(blobAt(uri)), { width: 1, height: 1 });
    return [...dot.getContext('2d').getImageData(0, 0, 1, 1).data.slice(0, 3)];
  },
};

/** The real view-shot, with its result put in a file and spoilt if the conditions say so. */
export async function takeSnapshot(view) {
  const { snapshot } = getConditions();
  if (snapshot === 'blank') view.querySelector('img').style.display = 'none';
  const whole = await (await fetch((await takeRealSnapshot(view)).uri)).blob();
  const blob = snapshot === 'cutOff' ? whole.slice(0, whole.size / 2) : whole;
  const uri = await putBlob(`cache://snapshots/${uniqueId()}.jpg`, blob);
  return { uri, release: () => files.remove(uri) };
}
