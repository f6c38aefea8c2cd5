const APP1 = 0xe1;
const APP15 = 0xef;
const COMMENT = 0xfe;
const START_OF_SCAN = 0xda;
const START_OF_FRAME = [0xc0, 0xc1, 0xc2];
const EXIF_NAME = [0x45, 0x78, 0x69, 0x66, 0, 0];

const readUint16 = (bytes, offset) => bytes[offset] * 256 + bytes[offset + 1];

/** Splits a JPEG into its header segments and the compressed picture, without copying either. */
function split(jpeg) {
  if (readUint16(jpeg, 0) !== 0xffd8) throw new Error('The file is not a JPEG');
  const segments = [];
  let offset = 2;
  while (jpeg[offset] === 0xff) {
    while (jpeg[offset + 1] === 0xff) offset += 1; // Padding may stand before a marker.
    const marker = jpeg[offset + 1];
    if (marker === START_OF_SCAN) return { segments, scan: jpeg.subarray(offset) };
    const end = offset + 2 + readUint16(jpeg, offset + 2);
    segments.push({ marker, bytes: jpeg.subarray(offset, end) });
    offset = end;
  }
  throw new Error('The JPEG is cut off');
}

const isNamed = ({ bytes }, name) =>
  String.fromCharCode(...bytes.subarray(4, 4 + name.length)) === name;

function isMetadata(segment) {
  const setsColours = isNamed(segment, 'ICC_PROFILE') || isNamed(segment, 'Adobe');
  const { marker } = segment;
  return !setsColours && (marker === COMMENT || (marker >= APP1 && marker <= APP15));
}

export function hasEndMarker(jpeg) {
  return readUint16(jpeg, jpeg.length - 2) === 0xffd9;
}

/** Cameras append their own data after the picture. Inside it, 0xff is never followed by 0xd9. */
export function withoutTrailer(jpeg) {
  let offset = jpeg.length - split(jpeg).scan.length;
  while (offset >= 0 && jpeg[offset + 1] !== 0xd9) offset = jpeg.indexOf(0xff, offset + 1);
  return offset < 0 ? jpeg : jpeg.subarray(0, offset + 2);
}

/** The size of the stored pixels, before any EXIF orientation. */
export function readPixelSize(jpeg) {
  const { bytes } = split(jpeg).segments.find(({ marker }) => START_OF_FRAME.includes(marker));
  return { width: readUint16(bytes, 7), height: readUint16(bytes, 5) };
}

export function readExif(jpeg) {
  const segment = split(jpeg).segments.find((each) => isNamed(each, 'Exif'));
  return segment ? segment.bytes.subarray(4 + EXIF_NAME.length) : null;
}

/** The same picture, not re-encoded, with `exif` as its only metadata. */
export function replaceMetadata(jpeg, exif) {
  const { segments, scan } = split(jpeg);
  const length = 2 + EXIF_NAME.length + exif.length;
  const parts = [
    [0xff, 0xd8, 0xff, APP1, length >> 8, length & 0xff],
    EXIF_NAME,
    exif,
    ...segments.filter((segment) => !isMetadata(segment)).map(({ bytes }) => bytes),
    scan,
  ];

  const result = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}
