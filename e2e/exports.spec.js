const { unzipSync } = require('fflate');
const typeLongestTexts = require('./support/longestTexts');
const makePhoto = require('./support/makePhoto');
const print = require('./support/printing');
const { expect, test } = require('./support/test');

test('a 200-photo day becomes a report under 25 MB in four taps', async ({ phone, context }) => {
  test.slow();
  await phone.start();
  await phone.addSamplePhotos(200, { imageUrls: [await phone.serve(await makePhoto(1200, 900))] });
  await phone.tap('Open gallery');

  await phone.tap('Select', /^Select \w+, /, 'Export', 'Create');
  const [{ bytes: html }] = await phone.sharedFiles();

  // A PDF stores identical pictures once, so each gets a byte of its own after its end marker.
  let count = 0;
  const distinct = html.toString().replace(/base64,([^"]+)/g, (_, data) => {
    const jpeg = Buffer.concat([Buffer.from(data, 'base64'), Buffer.of((count += 1))]);
    return `base64,${jpeg.toString('base64')}`;
  });
  const { pdf, pdfPages } = await print(context, distinct);
  expect(pdfPages).toBe(100);
  expect(pdf.length).toBeGreaterThan(5e6);
  expect(pdf.length).toBeLessThan(25e6);
});

test.describe('on Letter paper, the shorter kind', () => {
  test.use({ locale: 'en-US' });

  for (const choice of ['1', '2', '4', 'Photo ledger']) {
    test(`the longest texts stay on their page, beside a visible photo: ${choice}`, async ({
      phone,
      context,
    }) => {
      await phone.start();
      await typeLongestTexts(phone, '뷁');
      await phone.shoot();
      await phone.set({ turn: 90 });
      await phone.shoot();
      await phone.tap('Open gallery');
      await phone.tiles.last().click();
      await phone.tap('Caption');
      await phone.field('Caption').fill('뷁'.repeat(500));
      await phone.tap('Done', 'Back', 'Select', 'Select all', 'Export');
      await phone.choose(choice);
      for (const name of ['Title', 'Company', 'Author'])
        await phone.field(name).fill('뷁'.repeat(60));
      await phone.tap('Create');
      const printed = await print(context, (await phone.sharedFiles())[0].bytes);

      expect(printed).toMatchObject({ overflowing: 0, pdfPages: printed.sheets });
      expect(printed.lowestPicture).toBeGreaterThan(120);
    });
  }
});

test.describe('with sample photos', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.start();
    await phone.addSamplePhotos(9);
  });

  test('a whole project is exported as one ZIP', async ({ phone }) => {
    await phone.tap('Projects', 'Manage projects', 'Export Riverside Tower');
    await phone.choose('Photos and data');
    await phone.tap('Create');
    const [{ name, bytes }] = await phone.sharedFiles();

    expect(name).toMatch(/^Riverside-Tower_Photos_.*\.zip$/);
    expect(Object.keys(unzipSync(bytes)).filter((path) => path.endsWith('.jpg'))).toHaveLength(3);
  });

  test('a missing photo is named before the export starts', async ({ phone }) => {
    const [{ name }] = await phone.preview('libraryFiles');
    await phone.preview('removeFromLibrary', name);
    await phone.tap('Open gallery', 'Select', 'Select all', 'Export');

    await expect(phone.text(name)).toBeInViewport();
  });

  test('the company is remembered after a restart', async ({ phone }) => {
    await phone.tap('Open gallery', 'Select', 'Select all', 'Export');
    await phone.field('Company').fill('Riverside Builders');
    await phone.goBack();
    await phone.restart();
    await phone.tap('Open gallery', 'Select', 'Select all', 'Export');

    await expect(phone.field('Company')).toHaveValue('Riverside Builders');
  });
});

test('301 photos are refused for a PDF before anything is made', async ({ phone }) => {
  await phone.start();
  await phone.addSamplePhotos(301);
  await phone.tap('Open gallery', 'Select', 'Select all', 'Export');

  await expect(phone.text('This format holds up to 300 photos')).toBeInViewport();
  await expect(phone.button('Create')).toBeDisabled();
});
