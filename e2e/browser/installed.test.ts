/** The web app with its service worker: installing, starting offline, shares and new builds. */
import { cpSync, globSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { workbookOf } from '@/domain/sheets/testing/workbooks';

import { spawnServer } from '../../server/testing/process';
import { startStandIn } from '../../server/testing/standIn';
import { cachedPaths, untilCached } from '../support/browserStorage';
import { browserApp, expect, test } from '../support/driver';
import { catalogue, onePitch, V1_LINK } from '../support/seeds';

test.use({ serviceWorkers: 'allow' });

const BUILD = join(__dirname, '../../dist/web');
const WORKBOOK = workbookOf([
  {
    name: 'Sent',
    rows: [
      ['Track', 'Label', 'Date'],
      ['Rust', 'Kiln', '2026-12-20'],
    ],
  },
]);

test('Chromium finds the app installable, and Settings offers that until it is done', async ({
  server,
  launchOptions,
}, testInfo) => {
  // Nothing can be installed from a private window, which is what the other tests get.
  const context = await chromium.launchPersistentContext(testInfo.outputPath(), launchOptions);
  const page = await context.newPage();
  const app = browserApp(page, server.url);
  await app.start();
  const devTools = await context.newCDPSession(page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  expect((await devTools.send('Page.getAppManifest')).errors).toEqual([]);

  await page.evaluate(() => {
    BeforeInstallPromptEvent.prototype.prompt = async () => (window.prompted = true);
  });
  await app.tab('Settings');
  await app.tap(/^Install the app/);
  expect(await page.evaluate(() => window.prompted)).toBe(true);
  await app.see(/^In your browser’s menu/);
  await page.evaluate(() => dispatchEvent(new Event('appinstalled')));
  await app.notSee('This device');
  await context.close();
});

test('after one visit every route opens with the server stopped, and a pitch syncs later', async ({
  page,
  context,
}, testInfo) => {
  const DATA_DIR = testInfo.outputPath('data');
  let server = await spawnServer({ DATA_DIR });
  const account = await browserApp(page, server.url).start(onePitch);
  await untilCached(page);
  const built = globSync('**/*.*', { cwd: BUILD }).filter((file) => file !== 'service-worker.js');
  expect((await cachedPaths(page)).sort()).toEqual(built.map((file) => `/${file}`).sort());
  await server.kill('SIGKILL');
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();

  const cold = await context.newPage();
  const failed = new Set();
  cold.on('requestfailed', (request) => failed.add(new URL(request.url()).pathname));
  const app = browserApp(cold, server.url);
  const { night, deep, pitch } = account.ids;
  for (const [path, text] of [
    ['/', 'Overdue'],
    ['/pitches', 'Night Drive · v1'],
    ['/tracks', 'Low Tide · v1'],
    ['/labels', 'Salt Cellar'],
    ['/settings', 'Export JSON backup'],
    [`/track/${night}`, 'Who has what'],
    [`/label/${deep}`, 'v1 · 18 Dec'],
    [`/pitch/${pitch}`, 'History'],
    [`/sheet/action?id=${pitch}`, 'Save note only'],
    ['/import', 'Bring your old sheet in'],
  ]) {
    await cold.goto(server.url + path);
    await app.see(text);
  }
  await app.pickFile('Choose a file', 'demos.xlsx', WORKBOOK);
  await app.see('Import 1 pitch');

  await cold.goto(`${server.url}/log`);
  await app.tick('Low Tide');
  await app.tick('Salt Cellar');
  await app.tap('Save');
  await app.see('Offline — changes will sync');
  expect([...failed].filter((path) => !/^\/(sync|account)/.test(path))).toEqual([]);
  for (const path of ['/auth/sign-in', '/privacy', '/sync', '/health'])
    await expect((await context.newPage()).goto(server.url + path)).rejects.toThrow('REFUSED');

  server = await spawnServer({ DATA_DIR, PORT: String(server.port) });
  await app.until(async () => (await account.serverRows('submissions')).length, 2);
  await server.stop();
});

/** Posts from a blank page to the manifest's target, as the system's share sheet does. */
async function share(page, serverUrl, fields) {
  const manifest = JSON.parse(readFileSync(join(BUILD, 'manifest.webmanifest'), 'utf8'));
  const { action, method, enctype, params } = manifest.share_target;
  await page.goto('about:blank');
  const inputs = Object.entries(fields).map(
    ([name, value]) => `<input name="${params[name]}" value="${value}">`,
  );
  await page.setContent(
    `<form action="${serverUrl}${action}" method="${method}" enctype="${enctype}">
      ${inputs.join('')}<button>Share</button>
    </form>`,
  );
  await page.getByRole('button').click();
}

test('a share opens Quick log in a new tab, and never reaches the server', async ({
  page,
  context,
}) => {
  const server = await spawnServer({ LOG_LEVEL: 'info' });
  const first = browserApp(page, server.url);
  await first.start(catalogue);
  await untilCached(page);
  await first.tap('Log pitch');
  await first.tick('Salt Cellar');

  const tab = await context.newPage();
  const app = browserApp(tab, server.url);
  await share(tab, server.url, { title: '100% new', text: `Hear ${V1_LINK}`, url: V1_LINK });
  await app.seeControls('checkbox', /^Night/, ['Night Drive · v1'], { checked: true });
  await app.tap('Save');
  await app.see('Pitch logged');
  await app.tab('Pitches');
  await app.see('Salt Cellar');
  await first.see('The app is open in another tab');
  await server.stop();
  expect(server.output()).toContain('"url":"/sync"');
  expect(server.output()).not.toMatch(/"url":"\/(share|log)/);
});

test('with no service worker, a share opens an empty Quick log and is not logged', async ({
  page,
}) => {
  const server = await spawnServer({ LOG_LEVEL: 'info' });
  const app = browserApp(page, server.url);
  await app.start(catalogue);
  await untilCached(page);
  await page.evaluate(async () => (await navigator.serviceWorker.ready).unregister());
  await share(page, server.url, { url: V1_LINK });
  await app.seeValue('Find a track, or paste a link', '');
  await fetch(`${server.url}/log?text=${V1_LINK}`);
  await server.stop();
  expect(server.output()).toContain('"url":"/share"');
  expect(server.output()).not.toContain('night-drive');
});

/** Turns the export into another build: every script has a new name, and the old ones are gone. */
function rebuild(webDir) {
  const scripts = globSync(`${webDir}/_expo/**/*.js`);
  const rename = (text) => text.replace(/-[0-9a-f]{4}([0-9a-f]{28}\.js)/g, '-0000$1');
  for (const file of [...scripts, `${webDir}/index.html`, `${webDir}/service-worker.js`]) {
    const text = rename(readFileSync(file, 'utf8'));
    writeFileSync(file, text.replace(/(index\.html.,revision:.)/, '$1new'));
    renameSync(file, rename(file));
  }
}

test('a new build waits for an open form, then takes over by itself', async ({
  page,
}, testInfo) => {
  const webDir = testInfo.outputPath('web');
  cpSync(BUILD, webDir, { recursive: true });
  const server = await startStandIn({ webDir });
  const app = browserApp(page, server.url);
  const isNew = () => page.locator('script[src*="entry-0000"]').count();
  const hasWaitingBuild = () =>
    page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
  await app.start(catalogue);
  await untilCached(page);
  await app.tab('Pitches');
  await app.tap('Import a spreadsheet');
  const oldScripts = (await cachedPaths(page)).filter((path) => path.endsWith('.js'));

  rebuild(webDir);
  await page.clock.fastForward('01:00:01');
  await app.until(hasWaitingBuild, true);
  await page.clock.fastForward('02:00');
  const typeOf = async (path) => (await (await fetch(path, { cache: 'no-store' })).blob()).type;
  for (const path of oldScripts) expect(await page.evaluate(typeOf, path)).toMatch('javascript');
  await app.pickFile('Choose a file', 'demos.xlsx', WORKBOOK);
  await app.tap('Import 1 pitch');
  await app.tap('Done');
  await app.see('Kiln');
  expect([await isNew(), await hasWaitingBuild()]).toEqual([0, true]);

  await app.until(() => page.clock.fastForward('02:00').then(isNew), 1);
  await app.see('Kiln');
  expect((await cachedPaths(page)).filter((path) => oldScripts.includes(path))).toEqual([]);
  await app.tab('Settings');
  expect(await app.exported('Export spreadsheet')).toContain('Kiln');
  await server.stop();
  rmSync(webDir, { recursive: true });
});
