// Finds the browser for the end-to-end tests: CHROMIUM_PATH, then PATH, then Playwright's own.
const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const { chromium } = require('@playwright/test');

const names = ['chromium', 'chromium-browser', 'google-chrome'];
const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => names.map((name) => join(folder, name)));

exports.chromiumPath = [process.env.CHROMIUM_PATH, ...onPath, chromium.executablePath()].find(
  (path) => path && existsSync(path),
);
