const sharp = require('sharp');
const { PSM, createWorker } = require('tesseract.js');

const LANGUAGE_DATA = {
  eng: require('@tesseract.js-data/eng'),
  kor: require('@tesseract.js-data/kor'),
};
const CELL = 8;
const VISIBLE_CHANGE = 24;

const decode = (jpeg) => sharp(jpeg).autoOrient().raw().toBuffer({ resolveWithObject: true });

/** The JPEG that the stand-in camera would capture now. */
async function sceneOf(phone) {
  const url = await phone.page.getByTestId('live-picture').getAttribute('src');
  return (await phone.download({ url })).bytes;
}

/** The box, in pixels, in which a photo differs from its scene. Null if it is the same. */
async function findStamp(photo, scene) {
  const { width, height } = await sharp(photo).metadata();
  const columns = Math.floor(width / CELL);
  const cells = (jpeg) =>
    sharp(jpeg)
      .autoOrient()
      .resize(columns, Math.floor(height / CELL), { fit: 'fill' })
      .greyscale()
      .raw()
      .toBuffer();
  const [after, before] = await Promise.all([cells(photo), cells(scene)]);

  const changed = [...after.keys()].filter(
    (index) => Math.abs(after[index] - before[index]) > VISIBLE_CHANGE,
  );
  if (changed.length === 0) return null;
  const span = (values) => [
    Math.min(...new Set(values)) * CELL,
    Math.max(...new Set(values)) * CELL + CELL,
  ];
  const [left, right] = span(changed.map((index) => index % columns));
  const [top, bottom] = span(changed.map((index) => Math.floor(index / columns)));
  return { left, top, width: right - left, height: bottom - top };
}

/** The lines that OCR reads in a box of light text. */
async function readLines(photo, box, language) {
  const inner = {
    left: box.left + CELL,
    top: box.top + CELL,
    width: box.width - 2 * CELL,
    height: box.height - 2 * CELL,
  };
  const text = await sharp(photo).extract(inner).threshold(160).png().toBuffer();
  const worker = await createWorker(language, undefined, {
    ...LANGUAGE_DATA[language],
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
  const { data } = await worker.recognize(await sharp(text).negate().toBuffer());
  await worker.terminate();
  return data.text.split('\n').filter(Boolean);
}

/** Takes a photo and inspects the saved file: its size, the stamp's box and the stamp's lines. */
async function shootAndInspect(phone, language = 'eng') {
  const { name, bytes } = await phone.shoot();
  const scene = await sceneOf(phone);
  const { width, height } = await sharp(bytes).metadata();
  const box = await findStamp(bytes, scene);
  const lines = box ? await readLines(bytes, box, language) : [];
  return { name, bytes, scene, width, height, box, lines };
}

/** Peak signal-to-noise ratio, in dB, of everything outside the stamp. */
async function psnrOutside({ bytes, scene, box }) {
  const [after, before] = await Promise.all([decode(bytes), decode(scene)]);
  const width = Math.min(after.info.width, before.info.width);
  const height = Math.min(after.info.height, before.info.height);
  const near = (value, start, length) => value >= start - CELL && value < start + length + CELL;

  let squares = 0;
  let samples = 0;
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width * 3; x += 1) {
      if (near(y, box.top, box.height) && near(x / 3, box.left, box.width)) continue;
      squares +=
        (after.data[y * after.info.width * 3 + x] - before.data[y * before.info.width * 3 + x]) **
        2;
      samples += 1;
    }
  }
  return 10 * Math.log10(255 ** 2 / (squares / samples));
}

module.exports = { findStamp, psnrOutside, readLines, sceneOf, shootAndInspect };
