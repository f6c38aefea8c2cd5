const { defineConfig } = require('@playwright/test');
const { PHONE, launchOptions } = require('./e2e/support/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'release', testDir: 'e2e/release', fullyParallel: false, timeout: 600_000 },
    {
      name: 'preview',
      testIgnore: '**/release/**',
      use: { ...PHONE, actionTimeout: 30_000, launchOptions: launchOptions() },
    },
  ],
});
