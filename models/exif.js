import { splitDegrees } from '../utils/coordinates';
import { readExif } from '../utils/jpeg';
import {
  ascii,
  bytes,
  directory,
  long,
  opaque,
  rationals,
  readShort,
  short,
  writeTiff,
} from '../utils/tiff';
import { formatTimestamp, formatUtcOffset } from '../utils/time';
import { isPoor } from './fix';
import { printedValues, readingsOf } from './photo';

const MAIN = {
  Orientation: 0x0112,
  XResolution: 0x011a,
  YResolution: 0x011b,
  ResolutionUnit: 0x0128,
  YCbCrPositioning: 0x0213,
  Exif: 0x8769,
  Gps: 0x8825,
};
const EXIF = {
  ExifVersion: 0x9000,
  DateTimeOriginal: 0x9003,
  OffsetTimeOriginal: 0x9011,
  ComponentsConfiguration: 0x9101,
  FlashpixVersion: 0xa000,
  ColorSpace: 0xa001,
  PixelXDimension: 0xa002,
  PixelYDimension: 0xa003,
  ImageUniqueID: 0xa420,
};
const GPS = {
  VersionID: 0,
  LatitudeRef: 1,
  Latitude: 2,
  LongitudeRef: 3,
  Longitude: 4,
  AltitudeRef: 5,
  Altitude: 6,
  ImgDirectionRef: 16,
  ImgDirection: 17,
  HPositioningError: 31,
};

export const UPRIGHT = 1;

/** EXIF wants an id as 32 hex digits. */
export const uniqueIdOf = ({ id }) => id.replaceAll('-', '');

function angle(value) {
  const { degrees, minutes, parts } = splitDegrees(value, 1000);
  return rationals([degrees, 1], [minutes, 1], [parts, 1000]);
}

function gpsDirectory(photo) {
  // Tags can't say "simulated", and a photo library would map the place as fact.
  if (photo.mocked) return null;
  const { position, altitudeM, headingDeg } = printedValues(photo);
  if (!position && altitudeM == null && headingDeg == null) return null;
  const tags = { [GPS.VersionID]: bytes(2, 3, 0, 0) };
  if (position) {
    tags[GPS.LatitudeRef] = ascii(position.lat < 0 ? 'S' : 'N');
    tags[GPS.Latitude] = angle(position.lat);
    tags[GPS.LongitudeRef] = ascii(position.lng < 0 ? 'W' : 'E');
    tags[GPS.Longitude] = angle(position.lng);
    if (isPoor(photo)) tags[GPS.HPositioningError] = rationals([Math.round(photo.accuracyM), 1]);
  }
  if (altitudeM != null) {
    tags[GPS.AltitudeRef] = bytes(altitudeM < 0 ? 1 : 0);
    tags[GPS.Altitude] = rationals([Math.round(Math.abs(altitudeM) * 10), 10]);
  }
  if (headingDeg != null) {
    tags[GPS.ImgDirectionRef] = ascii('M');
    tags[GPS.ImgDirection] = rationals([headingDeg, 1]);
  }
  return directory(tags);
}

/** The EXIF data for a photo, whose stored pixels have this size and orientation. */
export function buildExif(photo, { width, height, orientation }) {
  const tags = {
    [MAIN.Orientation]: short(orientation),
    [MAIN.Exif]: directory({
      [EXIF.DateTimeOriginal]: ascii(formatTimestamp(readingsOf(photo)).replaceAll('-', ':')),
      [EXIF.OffsetTimeOriginal]: ascii(formatUtcOffset(photo.utcOffsetMin)),
      [EXIF.ImageUniqueID]: ascii(uniqueIdOf(photo)),
      // The standard requires every tag from here on.
      [EXIF.ExifVersion]: opaque('0232'),
      [EXIF.FlashpixVersion]: opaque('0100'),
      [EXIF.ComponentsConfiguration]: opaque('\x01\x02\x03\x00'),
      [EXIF.ColorSpace]: short(1),
      [EXIF.PixelXDimension]: long(width),
      [EXIF.PixelYDimension]: long(height),
    }),
    [MAIN.XResolution]: rationals([72, 1]),
    [MAIN.YResolution]: rationals([72, 1]),
    [MAIN.ResolutionUnit]: short(2),
    [MAIN.YCbCrPositioning]: short(1),
  };
  const gps = gpsDirectory(photo);
  if (gps) tags[MAIN.Gps] = gps;
  return writeTiff(tags);
}

export function readOrientation(jpeg) {
  const exif = readExif(jpeg);
  return (exif && readShort(exif, MAIN.Orientation)) || UPRIGHT;
}

/** The size at which viewers show stored pixels: orientations 5 to 8 lie on their side. */
export function shownSize({ width, height, orientation }) {
  return orientation >= 5 ? { width: height, height: width } : { width, height };
}
