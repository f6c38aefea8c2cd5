// Retakes every picture in docs/assets from the preview.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const sharp = require('sharp');
const { PHONE, launchOptions, servePreview } = require('../e2e/support/browser');
const Phone = require('../e2e/support/Phone');
const tour = require('../e2e/support/tour');

const STOPS =
  'onboarding-location camera templates settings project board camera-board gallery info selection export failed-shot'.split(
    ' ',
  );
const AFTERNOON = '2027-01-07T14:32:05+09:00';

function save(name, image, width) {
  return sharp(image)
    .resize(width)
    .jpeg({ quality: 85, mozjpeg: true })
    .toFile(path.join(__dirname, '../docs/assets', `${name}.jpg`));
}

async function saveScreens(phone) {
  await tour(phone, 'en', async (name) => {
    if (!STOPS.includes(name)) return;
    await phone.page.waitForTimeout(800);
    await save(name, await phone.page.screenshot(), 520);
  });
}

async function saveDocuments(phone) {
  await phone.start({ turn: 90 });
  await phone.chooseTemplate('Pro');
  await phone.createProject('Riverside Tower');
  await phone.fillBoard({
    Trade: 'Rebar',
    Location: 'Ground slab, east',
    Description: 'Spacing check',
  });
  await save('photo', (await phone.shoot()).bytes, 1200);
  await phone.set({ turn: 0 });
  await phone.fillBoard({ Trade: 'Steel', Location: 'Level 7', Description: 'Beam lift' });
  await phone.shoot();
  await phone.tap('Open gallery', 'Select', 'Select all', 'Export');

  const paper = await phone.page.context().newPage();
  await paper.setViewportSize({ width: 794, height: 1123 });
  for (const [name, format] of Object.entries({ report: 'PDF report', ledger: 'Photo ledger' })) {
    await phone.choose(format);
    await phone.tap('Create');
    await phone.button('Create').waitFor();
    await paper.setContent((await phone.sharedFiles())[0].bytes.toString());
    await save(name, await paper.screenshot(), 800);
  }
}

async function main() {
  const server = await servePreview();
  const browser = await chromium.launch(launchOptions());
  for (const saveAll of [saveScreens, saveDocuments]) {
    const page = await (await browser.newContext(PHONE)).newPage();
    await page.clock.setSystemTime(AFTERNOON);
    await saveAll(new Phone(page, server.url));
  }
  await browser.close();
  server.close();
}

main();
