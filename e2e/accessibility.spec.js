const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('./support/test');
const tour = require('./support/tour');

const SETUPS = [
  { locale: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { locale: 'ko', colorScheme: 'dark', viewport: { width: 1180, height: 820 } },
];

for (const setup of SETUPS) {
  test.describe(`${setup.locale}, ${setup.colorScheme}, ${setup.viewport.width} wide`, () => {
    test.use({ ...setup, deviceScaleFactor: 2 });

    test('axe finds no serious problem on any screen', async ({ phone, page }) => {
      test.slow();
      const problems = [];
      await tour(phone, setup.locale, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        for (const { id, impact, nodes } of violations) {
          if (['serious', 'critical'].includes(impact))
            problems.push(`${screen}: ${id} in ${nodes[0].html}`);
        }
      });
      expect(problems).toEqual([]);
    });
  });
}

test('the stamp and the shutter stay in view as a foldable opens and turns', async ({
  phone,
  page,
}) => {
  await phone.start();
  await phone.drag(phone.stamp, { x: 270, y: 0 });
  for (const [width, height] of [
    [320, 568],
    [701, 841],
    [841, 701],
    [344, 882],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(phone.stamp).toBeInViewport({ ratio: 0.999 });
    await expect(phone.shutter).toBeInViewport({ ratio: 0.999 });
  }
});
