const { findStamp, readLines, shootAndInspect } = require('./support/pixels');
const { expect, test } = require('./support/test');

const ADDRESS = '110 Sejong-daero, Jung-gu, Seoul';
const WHEN = expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d/);
const STANDARD_STAMP = [WHEN, ADDRESS, '37.56650, 126.97800', 'Altitude 38 m'];

async function startAtTheSite(phone, conditions) {
  await phone.start(conditions);
  await expect(phone.stamp).toContainText(ADDRESS);
}

test('1. First run', async ({ phone }) => {
  await startAtTheSite(phone);
  const { lines } = await shootAndInspect(phone);
  await phone.tap('Open gallery');

  await expect(phone.tiles).toHaveCount(1);
  expect(lines).toEqual(STANDARD_STAMP);
});

test('2. Minimal preset', async ({ phone }) => {
  await startAtTheSite(phone);
  await phone.chooseTemplate('Minimal');

  expect((await shootAndInspect(phone)).lines).toEqual([WHEN, ADDRESS]);
});

test('3. Preset becomes Custom', async ({ phone, page }) => {
  await phone.start();
  await phone.tap('Template: Standard');
  await phone.toggle('Compass');
  await phone.tap('Done');
  await expect(phone.button('Template: Custom')).toBeVisible();

  await phone.restart();
  await phone.tap('Template: Custom');
  const on = page.getByRole('switch', { checked: true });
  await expect(on).toHaveCount(6);
  expect(await on.evaluateAll((switches) => switches.map(({ ariaLabel }) => ariaLabel))).toEqual([
    'Date',
    'Time',
    'Address',
    'Coordinates',
    'Altitude',
    'Compass',
  ]);
});

test('4. Stamp position persists', async ({ phone }) => {
  await startAtTheSite(phone);
  await phone.drag(phone.stamp, { x: -50, y: -580 });
  await phone.tap('Template: Standard', 'Done');
  await phone.restart();

  await expect.poll(async () => (await phone.stamp.boundingBox()).y).toBeLessThan(80);
  const { box } = await shootAndInspect(phone);
  expect(Math.max(box.left, box.top)).toBeLessThan(90);
});

test('5. Landscape capture', async ({ phone }) => {
  await startAtTheSite(phone, { turn: 90 });

  const photo = await shootAndInspect(phone);

  expect(photo).toHaveSize(4000, 3000);
  expect(photo.lines).toEqual(STANDARD_STAMP);
});

test('6. Front camera', async ({ phone }) => {
  await startAtTheSite(phone);
  await phone.tap('Flip camera');
  const { lines, box } = await shootAndInspect(phone);

  expect(lines).toEqual(STANDARD_STAMP);
  // A mirrored photo would differ from its scene everywhere, and not only in the corner.
  expect(box.top).toBeGreaterThan(3000);
});

test('7. Offline capture', async ({ phone }) => {
  await phone.start({ online: false, headingDeg: null });
  await phone.chooseTemplate('Pro');
  await expect(phone.text('Offline: weather unavailable')).toBeVisible();

  expect((await shootAndInspect(phone)).lines).toEqual([
    WHEN,
    '37.56650, 126.97800',
    'Altitude 38 m',
  ]);
});

test('8. Location denied', async ({ phone }) => {
  await phone.start({ permissions: { location: 'denied' }, headingDeg: null });
  await phone.tap('Template: Standard');
  await phone.choose('Pro');
  await phone.field('Custom text').fill('Level 3 slab, before pour');
  await phone.tap('Done');

  expect((await shootAndInspect(phone)).lines).toEqual([
    WHEN,
    'Location off',
    'Level 3 slab, before pour',
  ]);
});

test('9. Delete from gallery', async ({ phone, page }) => {
  await phone.start();
  const kept = await phone.shoot();
  await phone.shoot();
  await phone.tap('Open gallery');
  await phone.tiles.first().click();
  page.once('dialog', (question) => question.accept());
  await phone.tap('Delete');
  await expect(phone.text('1 of 1')).toBeVisible();
  await phone.goBack();

  await expect(phone.tiles).toHaveCount(1);
  expect(await phone.preview('libraryFiles')).toMatchObject([{ name: kept.name }]);
});

test('10. Share', async ({ phone }) => {
  await startAtTheSite(phone);
  const saved = await shootAndInspect(phone);
  await phone.tap('Open gallery');
  await phone.tiles.click();
  await phone.tap('Share');
  const [{ bytes }] = await phone.sharedFiles();

  expect(bytes.equals(saved.bytes)).toBe(true);
  expect(await readLines(bytes, await findStamp(bytes, saved.scene), 'eng')).toEqual(
    STANDARD_STAMP,
  );
});

test('11. Camera denied', async ({ phone }) => {
  await phone.start({ permissions: { camera: 'denied' } });

  await expect(phone.button('Open settings')).toBeVisible();
  await expect(phone.shutter).toBeHidden();
});

test('12. Custom text limit', async ({ phone }) => {
  await phone.start();
  await phone.tap('Template: Standard');
  await phone.field('Custom text').pressSequentially('0123456789'.repeat(7));

  await expect(phone.field('Custom text')).toHaveValue('0123456789'.repeat(6));
});
