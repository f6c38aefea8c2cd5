import { parse } from 'exifr';

const segment = (marker, data) => [0xff, marker, 0, data.length + 2, ...data];
const bigEndian = (value) => [value >> 8, value & 0xff];

/** Little-endian EXIF as a camera writes it: the maker "Cam" and an orientation. */
function cameraExif(orientation) {
  const maker = [0x0f, 0x01, 2, 0, 4, 0, 0, 0, ...Buffer.from('Cam\0')];
  const turn = [0x12, 0x01, 3, 0, 1, 0, 0, 0, orientation, 0, 0, 0];
  return [...Buffer.from('Exif\0\0II*\0'), 8, 0, 0, 0, 2, 0, ...maker, ...turn, 0, 0, 0, 0];
}

/** A JPEG with real headers, whose pixels are a description that the mocks can read back. */
export function fakeJpeg(picture) {
  const { width, height, orientation = 1 } = picture;
  return Uint8Array.from([
    ...[0xff, 0xd8],
    ...segment(0xe1, cameraExif(orientation)),
    ...segment(0xc0, [8, ...bigEndian(height), ...bigEndian(width), 0]),
    ...segment(0xda, []),
    ...Buffer.from(`<picture>${JSON.stringify(picture)}</picture>`),
    ...[0xff, 0xd9],
  ]);
}

export function pictureIn(jpeg) {
  return JSON.parse(/<picture>(.*)<\/picture>/.exec(Buffer.from(jpeg).toString())[1]);
}

/** A file's tags, read by a library that shares no code with the app. */
export function tagsIn(jpeg) {
  return parse(Uint8Array.from(jpeg), { reviveValues: false, translateValues: false });
}
