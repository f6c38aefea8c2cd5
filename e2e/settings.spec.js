const { expect, test } = require('./support/test');

test('switching to Korean changes the screens, the stamp and the address at once', async ({
  phone,
}) => {
  await phone.start();
  await phone.tap('Settings');
  await phone.choose('한국어');
  await phone.goBack();

  await expect(phone.button('템플릿: 표준')).toBeVisible();
  await expect(phone.stamp).toContainText(/서울특별시 중구 세종대로 110.*고도 38 m/);
});

test('Settings says when addresses will not follow the chosen language', async ({ phone }) => {
  const hint = phone.button(/^(Addresses follow|주소는 시스템 언어)/);
  await phone.start();
  await phone.tap('Settings');
  await phone.choose('English');
  await expect(hint).toBeHidden();
  await phone.choose('한국어');

  await expect(hint).toBeVisible();
});

for (const place of ['Template: Standard', 'Settings']) {
  test(`"${place}" credits Open-Meteo`, async ({ phone }) => {
    await phone.start();
    await phone.tap(place);

    await expect(phone.text(/Open-Meteo\.com \(CC BY 4\.0\)/)).toBeVisible();
  });
}

test('the sample stamp follows the formats', async ({ phone }) => {
  await phone.start();
  await phone.tap('Settings');
  await phone.choose('DMS');

  await expect(phone.text('37°33′59.4″N, 126°58′40.8″E')).toBeVisible();
});

test('resetting the position puts the stamp back at the bottom', async ({ phone }) => {
  await phone.start();
  await phone.drag(phone.stamp, { x: 0, y: -400 });
  expect((await phone.stamp.boundingBox()).y).toBeLessThan(300);
  await phone.tap('Settings', /^Reset stamp position/);
  await phone.goBack();

  await expect.poll(async () => (await phone.stamp.boundingBox()).y).toBeGreaterThan(580);
});

test('a skipped permission can be given later', async ({ phone }) => {
  await phone.install();
  await phone.tap('Skip', 'Skip', 'Skip');
  await phone.tap('Allow', 'No location', 'Allow');

  await expect(phone.text('GPS ±8 m')).toBeVisible();
});

test('the back button closes a sheet', async ({ phone, page }) => {
  await phone.start();
  await phone.tap('Template: Standard');
  await expect(phone.shutter).toBeHidden();
  await page.keyboard.press('Escape');

  await expect(phone.shutter).toBeVisible();
});
