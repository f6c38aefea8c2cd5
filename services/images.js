import { decode } from 'blurhash';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { remove } from './files';

// An image is a bitmap in native memory, { width, height, release() }, that expo-image can show.

/** What to hand expo-image for a file or an asset. It reads `ph://` and `content://` as they are. */
export const sourceOf = (uri) => ({ uri });

async function render(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Decodes a picture upright: loading applies its EXIF orientation. */
export function open(uri) {
  return render(ImageManipulator.manipulate(uri));
}

export function resize(image, size) {
  return render(ImageManipulator.manipulate(image).resize(size));
}

/** A small image as a JPEG to put inside a document. */
export async function toBase64(image, quality) {
  const { uri, base64 } = await image.saveAsync({
    format: 'jpeg',
    compress: quality,
    base64: true,
  });
  await remove(uri);
  return base64;
}

/** A picture's average [r, g, b], which is what a blurhash of one component holds. */
export async function averageColor(uri) {
  const tiny = await Image.loadAsync(uri, { maxWidth: 32, maxHeight: 32 });
  try {
    const [red, green, blue] = decode(await Image.generateBlurhashAsync(tiny, [1, 1]), 1, 1);
    return [red, green, blue];
  } finally {
    tiny.release();
    // On iOS, loadAsync leaves a copy of the whole file in expo-image's disk cache.
    await Image.clearDiskCache();
  }
}
