import { examplePhoto } from '../../__tests__/support/examples';
import { fakeJpeg, pictureIn, tagsIn } from '../../__tests__/support/fakeJpeg';
import { replaceMetadata, withoutTrailer } from '../../utils/jpeg';
import { buildExif, readOrientation } from '../exif';

const PIXELS = { width: 3024, height: 4032, orientation: 1 };
const tagged = (options) =>
  replaceMetadata(fakeJpeg(PIXELS), buildExif(examplePhoto(options), PIXELS));
const tagsOf = (options) => tagsIn(tagged(options));

test('the file holds the local time, its offset and the photo’s id', async () => {
  expect(await tagsOf()).toMatchObject({
    DateTimeOriginal: '2027:01:07 14:32:05',
    OffsetTimeOriginal: '+09:00',
    ImageUniqueID: 'a1b2c3d4000040008000000000000001',
  });
});

test('tagging leaves the picture as it was', () => {
  expect(pictureIn(tagged())).toEqual(PIXELS);
});

test('the camera’s own tags do not pass through', async () => {
  expect(await tagsIn(fakeJpeg(PIXELS))).toHaveProperty('Make');
  expect(await tagsOf()).not.toHaveProperty('Make');
});

test('a Minimal photo with an address has no GPS tags', async () => {
  const names = Object.keys(await tagsOf({ template: 'minimal' }));
  expect(names.filter((name) => name.startsWith('GPS'))).toEqual([]);
});

test('what a camera appends after the picture is cut off', () => {
  const jpeg = fakeJpeg(PIXELS);
  expect(withoutTrailer(Uint8Array.from([...jpeg, ...jpeg]))).toEqual(jpeg);
});

test('a simulated position is not tagged', async () => {
  expect(await tagsOf({ fix: { mocked: true } })).not.toHaveProperty('GPSLatitude');
});

test('a poor position is tagged with its error', async () => {
  expect(await tagsOf({ fix: { accuracyM: 900 } })).toMatchObject({ GPSHPositioningError: 900 });
});

test('south and west are given as references', async () => {
  expect(await tagsOf({ fix: { lat: -33.8688, lng: -0.1275 } })).toMatchObject({
    GPSLatitudeRef: 'S',
    GPSLatitude: [33, 52, 7.68],
    GPSLongitudeRef: 'W',
    GPSLongitude: [0, 7, 39],
  });
});

test.each([
  ['decimal', false, [37, 33, 59.436]],
  ['dms', false, [37, 33, 59.4]],
  ['decimal', true, [37, 34, 12]],
])(
  'a position in %s (coarse: %j) is no more precise than the stamp',
  async (coordFormat, coarse, parts) => {
    const tags = await tagsOf({ fix: { lat: 37.56651234, coarse }, settings: { coordFormat } });
    expect(tags.GPSLatitude).toEqual(parts);
  },
);

test('an altitude below the sea is marked so', async () => {
  const tags = await tagsOf({ fix: { altitudeM: -27.6 } });
  expect([tags.GPSAltitudeRef[0], tags.GPSAltitude]).toEqual([1, 28]);
});

test.each([
  ['pro', 92],
  ['standard', undefined],
])('with the %s template the direction tag is %j', async (template, direction) => {
  expect((await tagsOf({ template })).GPSImgDirection).toBe(direction);
});

test('an orientation is read in both byte orders', () => {
  const sideways = { ...PIXELS, orientation: 6 };
  const bigEndian = replaceMetadata(fakeJpeg(PIXELS), buildExif(examplePhoto(), sideways));
  expect([fakeJpeg(sideways), bigEndian].map(readOrientation)).toEqual([6, 6]);
});
