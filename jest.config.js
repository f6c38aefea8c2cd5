// The tests give times as they read in Seoul.
process.env.TZ = 'Asia/Seoul';

// Packages that ship ES modules or untranspiled code, by the start of their names.
const TRANSFORMED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  'make-plural',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/__tests__/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
