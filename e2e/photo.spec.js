const exifr = require('exifr');
const sharp = require('sharp');
const { psnrOutside, shootAndInspect } = require('./support/pixels');
const { expect, test } = require('./support/test');

const todayInSeoul = () => new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Seoul' });

test('at pixel ratio 3 the saved file is 12 MP, sharp, and shows today’s date', async ({
  phone,
}) => {
  await phone.start();
  const dayBefore = todayInSeoul();
  const photo = await shootAndInspect(phone);

  expect(photo).toHaveSize(3000, 4000);
  expect(await psnrOutside(photo)).toBeGreaterThan(36);
  expect([dayBefore, todayInSeoul()]).toContain(photo.lines[0].slice(0, 10));
});

for (const deviceScaleFactor of [2, 2.75, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('a grainy 4032 × 3024 capture with orientation 6 is saved upright and sharp', async ({
      phone,
    }) => {
      // Grain is the first thing that any resampling loses.
      const noise = { type: 'gaussian', mean: 170, sigma: 8 };
      const body = await sharp({ create: { width: 4032, height: 3024, channels: 3, noise } })
        .withMetadata({ orientation: 6 })
        .jpeg({ quality: 80 })
        .toBuffer();
      await phone.start({ scene: await phone.serve(body) });
      const photo = await shootAndInspect(phone);

      expect(photo).toHaveSize(3024, 4032);
      expect(await exifr.orientation(photo.bytes)).toBe(1);
      expect(await psnrOutside(photo)).toBeGreaterThan(36);
      expect(photo.lines).toContain('37.56650, 126.97800');
    });
  });
}

test('with every field off, the photo is saved with no stamp', async ({ phone }) => {
  await phone.start();
  await phone.tap('Template: Standard');
  for (const field of ['Date', 'Time', 'Address', 'Coordinates', 'Altitude'])
    await phone.toggle(field);
  await expect(phone.text('No fields selected')).toBeInViewport();
  await phone.tap('Done');

  expect((await shootAndInspect(phone)).box).toBeNull();
});

test('a Minimal photo’s file holds no position', async ({ phone }) => {
  await phone.start();
  await phone.chooseTemplate('Minimal');
  await expect(phone.stamp).toContainText('Sejong-daero');

  expect(await exifr.gps((await phone.shoot()).bytes)).toBeUndefined();
});

test('60 Hangul syllables at size L, bottom right, wrap inside the frame', async ({ phone }) => {
  await phone.start();
  await phone.drag(phone.stamp, { x: 270, y: 0 });
  await phone.tap('Settings');
  await phone.choose('L');
  await phone.goBack();
  await phone.tap('Template: Standard');
  await phone.toggle('Custom text');
  await phone.field('Custom text').fill('철근배근검사'.repeat(10));
  await phone.tap('Done');
  const { box, lines } = await shootAndInspect(phone, 'kor');

  expect(box.left).toBeGreaterThan(60);
  expect(box.left + box.width).toBeLessThan(2940);
  expect(box.top + box.height).toBeLessThan(3940);
  expect(
    lines
      .slice(-3)
      .join('')
      .match(/[가-힣]/g),
  ).toHaveLength(60);
});

test.describe('on a phone set to German', () => {
  test.use({ locale: 'de-DE' });

  test('the stamp keeps its decimal points', async ({ phone }) => {
    await phone.start({ fix: { lat: 46.52, lng: 11.35 } });
    await expect(phone.stamp).toContainText('46.52000, 11.35000');
  });
});

// The drags that take the stamp from the picture's bottom left to its top right.
const DRAGS = { 0: [260, -590], 90: [-310, -520], 180: [-260, 620], 270: [310, 520] };

for (const [turn, [x, y]] of Object.entries(DRAGS)) {
  test(`turned by ${turn}°, a drag to the picture’s top right puts the stamp there`, async ({
    phone,
  }) => {
    await phone.start({ turn: Number(turn) });
    await expect(phone.stamp).toContainText('Sejong-daero');
    await expect(phone.shutter).toBeEnabled();
    await phone.drag(phone.stamp, { x, y });
    const { box, width } = await shootAndInspect(phone);

    expect(box.top).toBeLessThan(90);
    expect(width - box.left - box.width).toBeLessThan(90);
  });
}
