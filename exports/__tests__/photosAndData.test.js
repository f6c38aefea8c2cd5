import { crc32 } from 'node:zlib';
import { strFromU8 } from 'fflate';
import { parse } from 'papaparse';
import { phone } from '../../__tests__/support/phone';
import {
  ARCHIVE,
  MARKUP,
  runExport,
  savedPhoto,
  several,
  unzipped,
} from '../../__tests__/support/runExport';

async function csvRows(photos) {
  const text = strFromU8((await unzipped(photos))['photos.csv']);
  return parse(text, { header: true, skipEmptyLines: true }).data;
}

describe('the ZIP', () => {
  test('each CSV row points at the library’s file, byte for byte', async () => {
    const photos = several(2);
    const files = await unzipped(photos);
    const stored = (await csvRows(photos)).map(({ file }) => files[file]);
    expect(stored).toEqual(phone.assets.map(({ bytes }) => bytes));
  });

  test('a photo’s checksum is the one that an unzipper works out', async () => {
    const zip = Buffer.from((await runExport(ARCHIVE, several(1))).bytes);
    const lastDirectoryEntry = zip.lastIndexOf('PK\x01\x02');
    expect(zip.readUInt32LE(lastDirectoryEntry + 16)).toBe(crc32(phone.assets[0].bytes));
  });

  test('the CSV starts with the mark that makes Excel read UTF-8', async () => {
    expect([...(await unzipped(several(1)))['photos.csv'].slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test.each(['=1+1', '+82 2', '-3층', '@SUM(A1)', '=1\n+1'])(
    'the caption %j is not a formula',
    async (caption) => {
      expect((await csvRows([savedPhoto({ caption })]))[0].caption).toBe(`'${caption}`);
    },
  );

  test('quotes, commas and line breaks stay in their cell', async () => {
    const caption = '철근 "D13", 200 mm\n검측 완료';
    expect(await csvRows([savedPhoto({ caption })])).toMatchObject([{ caption }]);
  });

  test('negative coordinates stay numbers', async () => {
    const rows = await csvRows([savedPhoto({ fix: { lat: -33.868812, lng: -0.1275 } })]);
    expect(rows).toMatchObject([{ latitude: '-33.86881', longitude: '-0.1275' }]);
  });

  test('the GeoJSON has a point, longitude first, for each photo that prints one', async () => {
    const files = await unzipped([savedPhoto(), savedPhoto({ template: 'minimal' })]);
    expect(JSON.parse(strFromU8(files['photos.geojson'])).features).toMatchObject([
      {
        geometry: { coordinates: [126.978, 37.5665] },
        properties: { file: 'photos/Nalmark_20270107_143305_a1b2c3.jpg' },
      },
    ]);
  });

  test('markup in the KML is text for the XML and for the balloon', async () => {
    const kml = strFromU8((await unzipped([savedPhoto({ caption: MARKUP })]))['photos.kml']);
    expect(kml).toContain('caption: &amp;lt;script&amp;gt;');
  });
});
