const { defineConfig } = require('@playwright/test');

const { chromiumPath } = require('./scripts/chromium.cjs');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '{journeys,browser}/*.test.ts',
  fullyParallel: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 10_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    // Each context would cache the whole build. The tests of the installed app allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
});
