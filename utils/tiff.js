// The TIFF structure inside an EXIF segment. It is written here because piexifjs, the library for
// the job, leaves out the end of each directory and misaligns values, which exiftool warns about.

const HEADER = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8]; // Big-endian, with the first directory at byte 8.
const ENTRY_SIZE = 12;

const uint16 = (value) => [(value >> 8) & 0xff, value & 0xff];
const uint32 = (value) => [...uint16(value >>> 16), ...uint16(value)];
const codesOf = (text) => Array.from(text, (character) => character.charCodeAt(0));

export const bytes = (...values) => ({ type: 1, count: values.length, data: values });
export const ascii = (text) => ({ type: 2, count: text.length + 1, data: [...codesOf(text), 0] });
export const short = (value) => ({ type: 3, count: 1, data: uint16(value) });
export const long = (value) => ({ type: 4, count: 1, data: uint32(value) });
export const rationals = (...pairs) => ({
  type: 5,
  count: pairs.length,
  data: pairs.flat().flatMap(uint32),
});
export const opaque = (text) => ({ type: 7, count: text.length, data: codesOf(text) });
export const directory = (tags) => ({ type: 4, count: 1, tags });

/** A directory that starts at `start`, followed by whatever does not fit in its entries. */
function writeDirectory(tags, start) {
  // Keys that are integers come out in ascending order, as TIFF requires.
  const fields = Object.entries(tags);
  const afterEntries = start + 2 + fields.length * ENTRY_SIZE + 4;
  const entries = [];
  const overflow = [];

  for (const [tag, field] of fields) {
    const offset = afterEntries + overflow.length;
    const data = field.tags ? writeDirectory(field.tags, offset) : field.data;
    entries.push(...uint16(Number(tag)), ...uint16(field.type), ...uint32(field.count));
    if (data.length <= 4) {
      entries.push(...[...data, 0, 0, 0].slice(0, 4));
    } else {
      entries.push(...uint32(offset));
      overflow.push(...data);
      if (overflow.length % 2 === 1) overflow.push(0); // Values start on even offsets.
    }
  }
  const noNextDirectory = uint32(0);
  return [...uint16(fields.length), ...entries, ...noNextDirectory, ...overflow];
}

/** `tags` maps tag numbers to values made by the functions above. */
export function writeTiff(tags) {
  return [...HEADER, ...writeDirectory(tags, HEADER.length)];
}

/** A 16-bit tag of the first directory, in either byte order, or null. */
export function readShort(tiff, tag) {
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.byteLength);
  const littleEndian = tiff[0] === 0x49;
  const start = view.getUint32(4, littleEndian);
  for (let index = 0; index < view.getUint16(start, littleEndian); index += 1) {
    const entry = start + 2 + index * ENTRY_SIZE;
    if (view.getUint16(entry, littleEndian) === tag) return view.getUint16(entry + 8, littleEndian);
  }
  return null;
}
