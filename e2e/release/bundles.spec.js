const fs = require('node:fs');
const path = require('node:path');
const { expect, test } = require('@playwright/test');
const run = require('./expo');

const DIST = path.join(__dirname, '../../dist');
const readJson = (file) => JSON.parse(fs.readFileSync(file, 'utf8'));
const bundleOf = (platform) =>
  path.join(DIST, readJson(path.join(DIST, 'metadata.json')).fileMetadata[platform].bundle);

test.beforeAll(() => run('expo', 'export', '-p', 'android', '-p', 'ios', '--source-maps'));

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle holds nothing from dev/ or react-native-web`, () => {
    const { sources } = readJson(`${bundleOf(platform)}.map`);

    expect(sources).toContain('/services/library.js');
    expect(sources.filter((source) => /^\/dev\/|\/react-native-web\//.test(source))).toEqual([]);
  });

  test(`the ${platform} Hermes bundle is under 7.5 MB`, () => {
    expect(fs.statSync(bundleOf(platform)).size).toBeLessThan(7.5e6);
  });
}
