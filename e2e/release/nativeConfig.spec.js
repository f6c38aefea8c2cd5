const fs = require('node:fs');
const path = require('node:path');
const { expect, test } = require('@playwright/test');
const { AndroidConfig } = require('expo/config-plugins');
const once = require('lodash/once');
const run = require('./expo');

const autolinking = (...args) => JSON.parse(run('expo-modules-autolinking', ...args, '--json'));
const nativeFiles = once(
  () => JSON.parse(run('expo', 'config', '--type', 'introspect', '--json'))._internal.modResults,
);

/** The manifests that Gradle merges into ours for a release. */
async function libraryManifests() {
  const { modules } = autolinking('resolve', '-p', 'android');
  const { dependencies } = autolinking('react-native-config', '-p', 'android');
  const files = [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'));

  const read = async (file) =>
    (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
  return Promise.all(files.filter(fs.existsSync).map(read));
}

test('no native module is linked twice', () => {
  expect(autolinking('verify').duplicates).toEqual([]);
});

test('Android asks for exactly these permissions, the libraries’ own included', async () => {
  const manifests = [nativeFiles().android.manifest.manifest, ...(await libraryManifests())];
  const entries = manifests
    .flatMap((manifest) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const nameOf = (entry) => entry['android:name'].replace('android.permission.', '');
  const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map(nameOf);

  expect(
    [...new Set(entries.map(nameOf))].filter((name) => !removed.includes(name)).sort(),
  ).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android does not back the records up', () => {
  expect(nativeFiles().android.manifest.manifest.application[0].$['android:allowBackup']).toBe(
    'false',
  );
});

test('Android’s storage has room for a large library', () => {
  expect(nativeFiles().android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

test('iOS uses the scene life cycle', () => {
  expect(nativeFiles().ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

test('iOS has exactly our usage strings', () => {
  const usageOf = (plist) =>
    Object.entries(plist)
      .filter(([key]) => key.endsWith('UsageDescription'))
      .sort();

  expect(usageOf(nativeFiles().ios.infoPlist)).toEqual(
    usageOf({
      ...require('../../locales/system/en.json').ios,
      // The development client adds this one, and strips it from a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    }),
  );
});
