import * as Print from 'expo-print';
import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'papaparse';
import { examplePhoto } from '../../__tests__/support/examples';
import { fakeJpeg } from '../../__tests__/support/fakeJpeg';
import launchStore, { pass } from '../../__tests__/support/launchStore';
import { NOW, never, phone } from '../../__tests__/support/phone';
import createExport, { exceededLimit } from '../../store/createExport';
import { projectCreated } from '../../store/projects';
import { settingsChanged } from '../../store/settings';
import FORMATS from '..';

const [REPORT, LEDGER, ARCHIVE] = FORMATS;
const MARKUP = '<script>"a" & b</script>';

/** Puts a photo in the library, a minute after the one before. */
function savedPhoto({ caption = '', board, readings, ...options } = {}) {
  const number = phone.assets.length + 1;
  const assetId = `content://asset/${number}`;
  phone.assets.push({ id: assetId, bytes: fakeJpeg({ ...phone.scene, number }) });
  const rows = Object.entries(board ?? {}).map(([label, value]) => ({ label, value }));
  const filing = { projectId: 'site', number, board: board && { phase: null, rows } };
  return {
    ...examplePhoto({
      assetId,
      filing,
      readings: { at: NOW + number * 60_000, ...readings },
      ...options,
    }),
    caption,
  };
}

async function runExport(
  format,
  photos,
  { project = 'Riverside Tower', settings, onProgress = () => {} } = {},
) {
  const app = await launchStore();
  app.dispatch(projectCreated({ id: 'site', name: project }));
  app.dispatch(settingsChanged(settings));
  const controller = new AbortController();
  await app.dispatch(
    createExport({
      format,
      photos,
      signal: controller.signal,
      onProgress: () => onProgress(controller),
    }),
  );
  return { app, ...phone.shared?.[0] };
}

const printed = async (...args) => strFromU8((await runExport(...args)).bytes);
const unzipped = async (...args) => unzipSync((await runExport(ARCHIVE, ...args)).bytes);
const photosByPage = (html) =>
  html
    .split('class="page"')
    .slice(1)
    .map((page) => page.split('<img').length - 1);
const several = (count) => Array.from({ length: count }, () => savedPhoto());

async function csvRows(photos) {
  const text = strFromU8((await unzipped(photos))['photos.csv']);
  return parse(text, { header: true, skipEmptyLines: true }).data;
}

/** Every text in an export, whichever format it has. */
async function allText(format, ...rest) {
  if (format !== ARCHIVE) return printed(format, ...rest);
  return Object.values(await unzipped(...rest))
    .map((bytes) => strFromU8(bytes))
    .join();
}

describe.each(FORMATS)('the $key format', (format) => {
  test('it holds no position that the stamp does not print', async () => {
    expect(await allText(format, [savedPhoto({ template: 'minimal' })])).not.toMatch(
      /37\.5|126\.9/,
    );
  });

  test('it holds no address that the stamp does not print', async () => {
    expect(await allText(format, [savedPhoto({ only: ['date', 'latlng'] })])).not.toContain(
      'Sejong',
    );
  });

  test.each([
    ['Near 110', { readings: { address: { text: '110 Sejong-daero', near: true } } }],
    ['approx.', { fix: { coarse: true } }],
    ['Simulated location', { fix: { mocked: true } }],
  ])('it carries over "%s"', async (doubt, options) => {
    expect(await allText(format, [savedPhoto(options)])).toContain(doubt);
  });

  test('only the finished file is left, and no bitmap', async () => {
    await runExport(format, several(3));
    expect([phone.files.size, phone.openImages.size]).toEqual([1, 0]);
  });

  test('Cancel leaves no file and shares nothing', async () => {
    await runExport(format, several(3), { onProgress: (controller) => controller.abort() });
    expect([phone.files.size, phone.shared]).toEqual([0, null]);
  });

  test('a disk that fills up leaves no file, and says "Storage full"', async () => {
    const { app } = await runExport(format, several(3), {
      onProgress: () => (phone.freeBytes = 0),
    });
    expect([phone.files.size, app.notice()]).toEqual([0, 'notices.storageFull']);
  });

  test('a photo that goes missing on the way fails the export', async () => {
    const { app } = await runExport(format, several(3), { onProgress: () => phone.assets.pop() });
    expect([phone.shared, app.notice()]).toEqual([null, 'notices.exportFailed']);
  });
});

describe.each([REPORT, LEDGER])('the $key PDF', (format) => {
  test('markup that the user typed stays text', async () => {
    const photo = savedPhoto({
      template: 'pro',
      caption: MARKUP,
      board: { '<script>': MARKUP },
      settings: { customText: MARKUP },
    });
    const settings = { [format.titleSetting]: MARKUP, exportCompany: MARKUP, exportAuthor: MARKUP };
    const html = await printed(format, [photo], { project: MARKUP, settings });

    expect(html).not.toContain('<script');
    expect(html).toContain('&lt;script&gt;&quot;a&quot; &amp; b');
  });

  test('photos come oldest first', async () => {
    expect((await printed(format, several(3).reverse())).match(/No\. \d/g)).toEqual([
      'No. 1',
      'No. 2',
      'No. 3',
    ]);
  });
});

describe('the report', () => {
  test.each([
    [1, [1, 1, 1, 1, 1]],
    [2, [2, 2, 1]],
    [4, [4, 1]],
  ])('at %d a page, five photos are laid out as %j', async (photosPerPage, pages) => {
    expect(
      photosByPage(await printed(REPORT, several(5), { settings: { photosPerPage } })),
    ).toEqual(pages);
  });

  test('a row with a very long text gets a page to itself', async () => {
    const photos = [...several(2), savedPhoto({ caption: '가'.repeat(500) }), ...several(3)];
    expect(photosByPage(await printed(REPORT, photos, { settings: { photosPerPage: 4 } }))).toEqual(
      [2, 2, 2],
    );
  });

  test('300 detailed photos with the longest texts fit in Android’s WebView', async () => {
    const text = '가'.repeat(60);
    const board = Object.fromEntries(
      [...'가나다라마바'].map((letter) => [letter.repeat(20), text]),
    );
    const longest = {
      template: 'pro',
      board,
      caption: '가'.repeat(500),
      settings: { customText: text },
    };
    const { bytes } = await runExport(
      REPORT,
      Array.from({ length: 300 }, () => savedPhoto(longest)),
    );
    expect(bytes.length).toBeLessThan(15e6);
  });

  test('a caption’s lines are kept apart', async () => {
    expect(await printed(REPORT, [savedPhoto({ caption: 'Cracks: 2\n3 bolts' })])).toContain(
      'Cracks: 2 / 3 bolts',
    );
  });

  test('a moved photo’s number names the project that gave it', async () => {
    expect(await printed(REPORT, [{ ...savedPhoto(), projectId: null }])).toContain(
      'No. 1 (Riverside Tower)',
    );
  });

  test('Cancel ends the export while the phone is still printing', async () => {
    jest.spyOn(Print, 'printToFileAsync').mockImplementationOnce(never);
    const onProgress = (controller) => setTimeout(() => controller.abort(), 100);
    const ended = jest.fn();
    runExport(REPORT, several(1), { onProgress }).then(ended);
    for (let step = 0; step < 10; step += 1) await pass(100);
    expect(ended).toHaveBeenCalled();
  });
});

test.each(
  [
    [REPORT, 'KR', '595x842'],
    [REPORT, 'US', '612x792'],
    [LEDGER, 'US', '595x842'],
  ].map(([format, region, paper]) => ({ format, region, paper })),
)('the $format.key in $region is $paper', async ({ format, region, paper }) => {
  phone.locales[0].regionCode = region;
  expect((await printed(format, several(1))).split('\n')[0]).toBe(paper);
});

describe('the ledger', () => {
  test('its boxes are filled from the board', async () => {
    const board = {
      공사명: '평촌 신축공사',
      '공 종': '철근',
      Location: '3층',
      내용: '배근 검측',
      감리: '입회',
    };
    const html = await printed(LEDGER, [savedPhoto({ board })], { settings: { language: 'ko' } });
    const boxes = [...html.matchAll(/<th>(.*?)<\/th><td.*?>(.*?)<\/td>/g)].map((box) =>
      box.slice(1),
    );

    expect(Object.fromEntries(boxes)).toEqual({
      공사명: '평촌 신축공사',
      공종: '철근',
      위치: '3층',
      내용: '배근 검측',
      일자: '2027-01-07',
      비고: 'No. 1 · 감리: 입회',
    });
  });

  test('a page never mixes two 공사명', async () => {
    const photos = ['A', 'B', 'A', 'A'].map((name) => savedPhoto({ board: { 공사명: name } }));
    expect(photosByPage(await printed(LEDGER, photos))).toEqual([2, 1, 1]);
  });
});

describe('the ZIP', () => {
  test('each CSV row points at the library’s file, byte for byte', async () => {
    const photos = several(2);
    const files = await unzipped(photos);
    const stored = (await csvRows(photos)).map(({ file }) => files[file]);
    expect(stored).toEqual(phone.assets.map(({ bytes }) => bytes));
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

test.each([
  ['Riverside Tower', 'Riverside-Tower_Report_2027-01-07.pdf'],
  ['평촌 101동'.normalize('NFD'), '평촌-101동_Report_2027-01-07.pdf'],
  ['../../shots/a:b', 'shots-a-b_Report_2027-01-07.pdf'],
  ['../ 🏗️', 'Nalmark_Report_2027-01-07.pdf'],
])('the project %j gives the file %s', async (project, name) => {
  expect((await runExport(REPORT, several(1), { project })).name).toBe(name);
});

test.each([
  [300, 1, REPORT, undefined],
  [301, 1, REPORT, 'exports.tooMany'],
  [301, 1, LEDGER, 'exports.tooMany'],
  [2000, 1, ARCHIVE, undefined],
  [2001, 1, ARCHIVE, 'exports.tooMany'],
  [700, 5, ARCHIVE, undefined],
  [701, 5, ARCHIVE, 'exports.tooLarge'],
])('the limit for %d photos of %d MB (case %#)', (count, megabytes, format, refusal) => {
  expect(exceededLimit(format, Array(count).fill({ bytes: megabytes * 1e6 }))?.[0]).toBe(refusal);
});
