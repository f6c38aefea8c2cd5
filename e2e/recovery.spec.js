const { expect, test } = require('./support/test');

test('a burst of ten shots with a reload in the middle gives ten photos', async ({ phone }) => {
  await phone.start();
  for (let shot = 1; shot <= 10; shot += 1) {
    await phone.shutter.click();
    await expect(phone.shutter).toBeEnabled();
    if (shot === 5) await phone.restart();
  }
  await phone.libraryOf(10);
  await phone.tap('Open gallery');

  await expect(phone.text('10 photos')).toBeVisible();
  expect(new Set((await phone.libraryOf(10)).map(({ name }) => name)).size).toBe(10);
});

test('a full disk says "Storage full" and saves nothing', async ({ phone }) => {
  await phone.start();
  await expect(phone.stamp).toContainText('Sejong-daero');
  await phone.set({ diskFull: true });
  await phone.shutter.click();

  await expect(phone.text('Storage full')).toBeVisible();
  expect(await phone.preview('libraryFiles')).toEqual([]);
});

test('without photo access a shot waits, and is saved once access is given', async ({ phone }) => {
  await phone.start({ permissions: { photos: 'denied' } });
  await phone.shutter.click();
  await expect(phone.text('Allow photo access to save')).toBeVisible();
  await phone.tap('Open gallery');
  await expect(phone.text('1 shot waiting to be saved')).toBeVisible();

  await phone.set({ permissions: { photos: 'granted' } });
  await expect(phone.tiles).toHaveCount(1);
});

test.describe('a shot whose snapshot shows no photo', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.start({ snapshot: 'blank' });
    await phone.shutter.click();
    await phone.tap('Open gallery');
    await expect(phone.button('Retry')).toBeVisible();
  });

  test('Retry saves it once drawing works again', async ({ phone }) => {
    await phone.set({ snapshot: 'ok' });
    await phone.tap('Retry');
    await expect(phone.tiles).toHaveCount(1);
  });

  test('"Save without stamp" saves it while drawing still fails', async ({ phone }) => {
    await phone.tap('Save without stamp');
    await expect(phone.tiles).toHaveCount(1);
  });

  test('Discard removes it, after a question', async ({ phone, page }) => {
    page.once('dialog', (question) => question.accept());
    await phone.tap('Discard');
    await expect(phone.text('No photos yet')).toBeVisible();
  });
});
