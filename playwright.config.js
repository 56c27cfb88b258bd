const { defineConfig } = require('@playwright/test');

const { chromiumPath } = require('./scripts/chromium.cjs');

const UNUSED_FEATURES = [
  // Each test's window would load pages for its own toolbar, which takes a sixth of the time.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // This list takes the place of Playwright's, which turns these off.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '{journeys,browser}/*.test.ts',
  fullyParallel: true,
  workers: '100%',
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
    launchOptions: {
      executablePath: chromiumPath,
      args: [`--disable-features=${UNUSED_FEATURES.join()}`],
    },
  },
});
