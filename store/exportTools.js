import noop from 'lodash/noop';
import pTimeout from 'p-timeout';
import { scaleSize } from '../models/picture';
import { MINUTE } from '../utils/time';

const INLINE_QUALITY = 0.6;
// About what a plain photo takes at that quality. A first try any larger would be thrown away.
const BYTES_PER_PIXEL = 0.1;
const PRINT_TIMEOUT = 5 * MINUTE;

/** Scales an image and encodes it, smaller still if it is over its share of the document. */
async function encodeWithin(image, scale, maxBytes, images) {
  const copy = await images.resize(image, scaleSize(image, scale));
  try {
    const base64 = await images.toBase64(copy, INLINE_QUALITY);
    const bytes = (base64.length * 3) / 4;
    if (bytes <= maxBytes) return base64;
    // A smaller picture packs more detail into each pixel, so aim a little low.
    return await encodeWithin(copy, Math.sqrt(maxBytes / bytes) * 0.9, maxBytes, images);
  } finally {
    copy.release();
  }
}

/** What an export format can do on the phone. It handles one full-size photo at a time. */
export default function createExportTools(
  { files, images, library, printPdf },
  { uri, signal, onPhotoDone },
) {
  async function withCopy({ assetId, fileName }, read) {
    const copy = files.uriOf('outbox', fileName);
    await library.copyOut(assetId, copy);
    const result = await read(copy);
    await files.remove(copy);
    onPhotoDone();
    return result;
  }

  return {
    readPhoto: (entry) => withCopy(entry, files.read),

    inlinePhoto: (entry, { longSide, maxBytes }) =>
      withCopy(entry, async (copy) => {
        const image = await images.open(copy);
        const { width, height } = image;
        const affordable = Math.sqrt(maxBytes / BYTES_PER_PIXEL / (width * height));
        const scale = Math.min(1, longSide / Math.max(width, height), affordable);
        return encodeWithin(image, scale, maxBytes, images).finally(() => image.release());
      }),

    /** Printing can't be stopped, so one that is given up on is deleted when it ends. */
    print(html, paper) {
      const printing = printPdf(html, paper, uri);
      return pTimeout(printing, { milliseconds: PRINT_TIMEOUT, signal }).catch((error) => {
        printing.then(files.remove).catch(noop);
        throw error;
      });
    },

    /** Gives `produce` a function that appends bytes to the file. */
    async stream(produce) {
      const writer = files.openWriter(uri);
      await produce(writer.append).finally(writer.close);
      return uri;
    },
  };
}
