import noop from 'lodash/noop';
import pTimeout from 'p-timeout';
import { scaleSize } from '../models/picture';
import { MINUTE } from '../utils/time';

const INLINE_QUALITY = 0.6;
const PRINT_TIMEOUT = 5 * MINUTE;

async function encodeAt(image, longSide, images) {
  const scale = Math.min(1, longSide / Math.max(image.width, image.height));
  const copy = await images.resize(image, scaleSize(image, scale));
  try {
    return await images.toBase64(copy, INLINE_QUALITY);
  } finally {
    copy.release();
  }
}

/** A detailed photo is made smaller until it fits its share of the document. */
async function encodeWithin(image, { longSide, maxBytes }, images) {
  const base64 = await encodeAt(image, longSide, images);
  const bytes = (base64.length * 3) / 4;
  if (bytes <= maxBytes) return base64;
  const smaller = longSide * Math.sqrt(maxBytes / bytes) * 0.92;
  return encodeWithin(image, { longSide: smaller, maxBytes }, images);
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

    inlinePhoto: (entry, limits) =>
      withCopy(entry, async (copy) => {
        const image = await images.open(copy);
        return encodeWithin(image, limits, images).finally(() => image.release());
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
