const sharp = require('sharp');

/** A JPEG that is about as hard to compress as a real photo, and different on every call. */
module.exports = async function makePhoto(width, height) {
  async function blotches(size, sigma) {
    const create = {
      width: Math.ceil(width / size),
      height: Math.ceil(height / size),
      channels: 3,
      noise: { type: 'gaussian', mean: 135, sigma },
    };
    const small = await sharp({ create }).png({ compressionLevel: 0 }).toBuffer();
    return sharp(small)
      .resize(width, height, { fit: 'fill' })
      .png({ compressionLevel: 0 })
      .toBuffer();
  }
  const [base, ...details] = await Promise.all([
    blotches(300, 40),
    blotches(20, 22),
    blotches(4, 12),
  ]);
  return sharp(base)
    .composite(details.map((input) => ({ input, blend: 'overlay' })))
    .jpeg({ quality: 92 })
    .toBuffer();
};
