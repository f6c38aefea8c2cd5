import { strFromU8 } from 'fflate';
import { phone } from '../../__tests__/support/phone';
import {
  ARCHIVE,
  LEDGER,
  REPORT,
  printed,
  runExport,
  savedPhoto,
  several,
  unzipped,
} from '../../__tests__/support/runExport';
import { exceededLimit } from '../../store/createExport';
import FORMATS from '..';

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
