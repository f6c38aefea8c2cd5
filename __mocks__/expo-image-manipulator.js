import uniqueId from 'lodash/uniqueId';
import { fakeJpeg, pictureIn } from '../__tests__/support/fakeJpeg';
import { phone, readFile, writeFile } from '../__tests__/support/phone';

/** Makes an object count as native memory until it is released. */
export function hold(object) {
  phone.openImages.add(object);
  return Object.assign(object, { release: () => phone.openImages.delete(object) });
}

function decode(uri) {
  phone.decodes += 1;
  const { width, height, orientation, color } = pictureIn(readFile(uri));
  return orientation >= 5 ? { width: height, height: width, color } : { width, height, color };
}

function imageOf({ width, height, color }) {
  async function saveAsync({ base64 }) {
    phone.encodes += 1;
    if (base64) phone.base64Encodes += 1;
    const uri = writeFile(
      `file:///cache/ImageManipulator/${uniqueId()}.jpg`,
      fakeJpeg({ width, height }),
    );
    // A detailed photo takes about a quarter of a byte a pixel.
    return { uri, base64: base64 ? 'A'.repeat((width * height) / 3) : undefined };
  }
  return hold({ width, height, color, saveAsync });
}

export const ImageManipulator = {
  manipulate(source) {
    let size = {};
    const context = hold({
      resize(wanted) {
        size = wanted;
        return context;
      },
      renderAsync: async () => imageOf({ ...(source.width ? source : decode(source)), ...size }),
    });
    return context;
  },
};
