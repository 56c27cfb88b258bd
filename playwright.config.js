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

// A test's page lives for seconds, so optimising its code costs more than it saves.
const NO_OPTIMISERS =
  '--js-flags=--no-turbofan --no-maglev --no-wasm-dynamic-tiering --no-wasm-tier-up';

const launchWith = (...flags) => ({
  executablePath: chromiumPath,
  args: [`--disable-features=${UNUSED_FEATURES.join()}`, ...flags],
});

module.exports = defineConfig({
  projects: [
    { name: 'browser', testDir: 'e2e/browser', use: { launchOptions: launchWith(NO_OPTIMISERS) } },
    {
      name: 'journeys',
      testDir: 'e2e/journeys',
      use: { launchOptions: launchWith(NO_OPTIMISERS), reducedMotion: 'reduce' },
    },
  ],
  fullyParallel: true,
  workers: '100%',
  // These only end a test that hangs, so they leave room for a slow machine.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    // Each context would cache the whole build. The tests of the installed app allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: launchWith(),
  },
});
