// Runs the browser suite. Without a browser it is skipped, except in CI.
import { chromiumPath } from './chromium.cjs';
import { run } from './tools.mjs';

if (chromiumPath) {
  run('@playwright/test/cli.js', ['test', ...process.argv.slice(2)], { verbose: true });
} else {
  console.warn(
    'The browser suite was skipped: no Chromium was found. Install your system’s chromium package,' +
      ' run `npx playwright install chromium`, or set CHROMIUM_PATH.',
  );
  if (process.env.CI) process.exit(1);
}
