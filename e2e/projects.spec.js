const typeLongestTexts = require('./support/longestTexts');
const { shootAndInspect } = require('./support/pixels');
const { expect, test } = require('./support/test');

test('a day across two projects is shot, found again after a restart, and shared', async ({
  phone,
}) => {
  await phone.start();
  await phone.createProject('Riverside Tower');
  await phone.fillBoard({ Trade: 'Formwork' });
  const first = await shootAndInspect(phone);
  await phone.createProject('평촌 복합센터');
  await phone.fillBoard({ Trade: '철근 배근' });
  const second = await shootAndInspect(phone, 'kor');
  expect(first.lines.join(' ')).toMatch(/No\. ?1.*Riverside Tower.*Formwork/);
  expect(second.lines.join('').replaceAll(' ', '')).toContain('철근배근');

  await phone.restart();
  await phone.tap('Open gallery');
  await phone.field('Search photos').fill('철근');
  await expect(phone.tiles).toHaveCount(1);

  await phone.tap('Clear search', 'Select', /^Select \w+, /, 'Share');
  expect((await phone.sharedFiles()).map(({ name }) => name)).toEqual([second.name, first.name]);
});

for (const [script, letters] of Object.entries({
  Hangul: '뷁',
  Latin: 'W',
  'long words': '콘크리트타설공사구간 ',
})) {
  test(`the fullest board in ${script}, with Pro at size L, fits a landscape frame`, async ({
    phone,
  }) => {
    const fix = { lat: -33.8688, lng: -151.2093, accuracyM: 1450, altitudeM: 1234, mocked: true };
    await phone.start({
      turn: 90,
      fix,
      address: letters.repeat(70).slice(0, 70),
      weather: { code: 99, tempC: -12 },
    });
    await phone.tap('Settings');
    await phone.choose('L');
    await phone.choose('DMS');
    await phone.goBack();
    await typeLongestTexts(phone, letters);
    const { box, height } = await shootAndInspect(phone);

    expect(box.height).toBeGreaterThan(height / 2);
    expect(box.top).toBeGreaterThan(60);
    expect(box.top + box.height).toBeLessThan(height - 60);
  });
}

test('a recent value goes back on the board in one tap', async ({ phone }) => {
  await phone.start();
  await phone.createProject('Tower');
  await phone.fillBoard({ Trade: 'Rebar' });
  await phone.shoot();
  await phone.fillBoard({ Trade: 'Formwork' });
  await phone.stamp.click();
  await phone.tap('Rebar', 'Done');

  await expect(phone.stamp).toContainText('TradeRebar');
});

test('leaving a half-filled project form asks first', async ({ phone, page }) => {
  await phone.start();
  await phone.tap('Projects', 'New project');
  await phone.field('Project name').fill('Tow');
  page.once('dialog', (question) => question.dismiss());
  await phone.goBack();

  await expect(phone.field('Project name')).toHaveValue('Tow');
});

test.describe('with sample photos', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.start();
    await phone.addSamplePhotos(9);
  });

  test('the project is switched in two taps', async ({ phone }) => {
    await phone.tap('Projects');
    await phone.choose('Riverside Tower');

    await expect(phone.button('Project: Riverside Tower')).toBeVisible();
  });

  test('a caption is found by search after a restart', async ({ phone }) => {
    await phone.tap('Open gallery');
    await phone.tiles.first().click();
    await phone.tap('Caption');
    await phone.field('Caption').fill('Hairline crack');
    await phone.tap('Done');
    await expect(phone.text('Hairline crack')).toBeVisible();

    await phone.restart();
    await phone.tap('Open gallery');
    await phone.field('Search photos').fill('HAIRLINE');
    await expect(phone.tiles).toHaveCount(1);
  });

  test('a caption that could not be saved is still there to try again', async ({ phone }) => {
    await phone.tap('Open gallery');
    await phone.tiles.first().click();
    await phone.set({ storage: 'fail' });
    await phone.tap('Caption');
    await phone.field('Caption').fill('Hairline crack');
    await phone.tap('Done');
    await expect(phone.text('That change couldn’t be saved')).toBeVisible();
    await phone.tap('Caption');

    await expect(phone.field('Caption')).toHaveValue('Hairline crack');
  });

  test('looking at another starting set does not empty the board', async ({ phone }) => {
    await phone.tap('Projects');
    await phone.choose('Riverside Tower');
    await phone.stamp.click();
    await phone.tap('Edit labels');
    await phone.choose('Inspection');
    await phone.choose('Construction');
    await phone.tap('Save');

    await expect(phone.field('Trade')).toHaveValue('Rebar');
  });

  test('a photo chosen by a long press is moved to a project', async ({ phone }) => {
    await phone.tap('Open gallery');
    await phone.tiles.nth(2).click({ delay: 900 });
    await phone.tap('Move');
    await phone.choose('Riverside Tower');
    await phone.tap('Filters');
    await phone.choose('Riverside Tower');
    await phone.tap('Done');

    await expect(phone.tiles).toHaveCount(4);
  });

  test('a date filter hides later days', async ({ phone, page }) => {
    const [{ name }] = await phone.preview('libraryFiles');
    await phone.tap('Open gallery', 'Filters', /^To/);
    await page
      .getByLabel('Date', { exact: true })
      .fill(name.replace(/^Nalmark_(\d{4})(\d\d)(\d\d).*/, '$1-$2-$3'));
    await phone.tap('Done');

    await expect(phone.tiles).toHaveCount(1);
  });

  test('deleting everything asks once', async ({ phone, page }) => {
    await phone.tap('Open gallery', 'Select', 'Select all');
    page.once('dialog', (question) => question.accept());
    await phone.tap('Delete');

    await expect(phone.text('No photos yet')).toBeVisible();
  });

  test('a photo that could not be shared is named', async ({ phone }) => {
    const [{ name }] = await phone.preview('libraryFiles');
    await phone.preview('removeFromLibrary', name);
    await phone.tap('Open gallery', 'Select', 'Select all', 'Share');

    await expect(phone.text('1 not shared')).toBeVisible();
    await expect(phone.text(name)).toBeVisible();
  });
});

test('search covers photos on pages that the launch did not read', async ({ phone }) => {
  await phone.start({ address: '1 Needle Lane' });
  await expect(phone.stamp).toContainText('Needle');
  await phone.shoot();
  await phone.addSamplePhotos(1500);
  await phone.tap('Open gallery');
  await phone.field('Search photos').fill('needle');

  await expect(phone.tiles).toHaveCount(1);
});
