const { expect, test } = require('./support/test');

test.beforeEach(async ({ phone }) => {
  await phone.start();
  await phone.addSamplePhotos(3);
});

async function openNewestPhoto(phone) {
  await phone.tap('Open gallery');
  await phone.tiles.first().click();
  await expect(phone.text('1 of 3')).toBeVisible();
  return phone.page.getByRole('img', { name: /^Photo, / }).first();
}

test('a file that was removed elsewhere shows "File missing", and a tap clears it', async ({
  phone,
}) => {
  const [{ name }] = await phone.preview('libraryFiles');
  await phone.preview('removeFromLibrary', name);
  await phone.tap('Open gallery');
  await phone.text('File missing').click();

  await expect(phone.tiles).toHaveCount(2);
});

test('losing photo access and regaining it removes no record', async ({ phone }) => {
  await phone.tap('Open gallery');
  await phone.set({ permissions: { photos: 'denied' } });
  await expect(phone.button('Open settings')).toBeVisible();
  await phone.set({ permissions: { photos: 'granted' } });

  await expect(phone.tiles).toHaveCount(3);
});

test('the ad’s space collapses when it fails', async ({ phone, page }) => {
  await phone.tap('Open gallery');
  await expect(page.getByTestId('ad-slot')).toHaveCSS('height', '50px');
  await phone.set({ ad: 'fail' });

  await expect(page.getByTestId('ad-slot')).toHaveCSS('height', '0px');
});

test('the ad is told of the user’s consent', async ({ phone }) => {
  await phone.tap('Settings', /^Privacy and ad consent/);
  await phone.toggle('Allow personalised ads');
  await phone.goBack();
  await phone.goBack();
  await phone.tap('Open gallery');

  await expect(phone.text('Personalised ad placeholder')).toBeVisible();
});

test('a swipe moves to the next photo', async ({ phone }) => {
  await phone.drag(await openNewestPhoto(phone), { x: -300, y: 0 });

  await expect(phone.text('2 of 3')).toBeVisible();
});

test('a double tap zooms in', async ({ phone, page }) => {
  const photo = await openNewestPhoto(phone);
  await expect(photo).toBeVisible();
  await page.mouse.dblclick(195, 420, { delay: 30 });

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(780);
});

test('a cancelled system prompt keeps the photo and its record', async ({ phone, page }) => {
  await phone.set({ deletePrompt: 'cancel' });
  await openNewestPhoto(phone);
  page.once('dialog', (question) => question.accept());
  await phone.tap('Delete');

  await expect(phone.text('The photo was not deleted')).toBeVisible();
  await expect(phone.text('1 of 3')).toBeVisible();
});

test('the info panel copies the coordinates', async ({ phone, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openNewestPhoto(phone);
  await phone.tap('Info', 'Copy coordinates');
  await expect(phone.text('Copied')).toBeVisible();

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('37.56650, 126.97800');
});
