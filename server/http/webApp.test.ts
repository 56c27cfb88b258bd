/** Serving the web export. */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { standInsOn } from '../testing/engines';
import { send } from '../testing/http';

const HASH = '0123456789abcdef0123456789abcdef';
const SCRIPT = `/_expo/static/js/web/entry-${HASH}.js`;
const WASM = `/assets/node_modules/@scope/sqlite.${HASH}.wasm`;

const dist = mkdtempSync(join(tmpdir(), 'pitch-web-'));
const webDir = join(dist, 'web');
for (const file of [
  '/index.html',
  '/favicon.ico',
  '/service-worker.js',
  SCRIPT,
  WASM,
  '/../private.txt',
]) {
  mkdirSync(dirname(join(webDir, file)), { recursive: true });
  writeFileSync(join(webDir, file), `${file}\n`.repeat(200));
}
afterAll(() => rmSync(dist, { recursive: true }));

const start = standInsOn();

test('every route of the app gets its page, which is revalidated', async () => {
  const { url } = await start({ webDir });
  for (const path of ['/', '/tracks', '/track/42', '/signed-in?code=a&state=b.c']) {
    expect(await send(url + path)).toMatchObject({
      status: 200,
      text: expect.stringContaining('/index.html'),
      headers: { 'cache-control': 'public, max-age=0' },
    });
  }
});

test('missing files, API paths and paths outside the export do not', async () => {
  const { url } = await start({ webDir });
  const missing = ['/gone.js', '/assets/gone', '/_expo/static', '/auth/x', '/account/x'];
  const refused = [
    '/assets/',
    '/../private.txt',
    '/%2e%2e/private.txt',
    '/auth/fonts/..%2Fmain.mjs',
  ];
  for (const path of [...missing, ...refused, '/%00.js', '/%zz']) {
    const { status, text } = await send(url, { path });
    expect(missing.includes(path) ? [404] : [400, 403, 404]).toContain(status);
    expect(JSON.parse(text)).toEqual({ message: expect.any(String) });
  }
  expect((await send(`${url}/tracks`, { method: 'POST' })).status).toBe(404);
});

test('hashed files are compressed and cached for good', async () => {
  const { url } = await start({ webDir });
  for (const [path, type] of [
    [SCRIPT, 'javascript'],
    [WASM, 'application/wasm'],
  ]) {
    const { headers } = await send(url + path, { headers: { 'accept-encoding': 'br' } });
    expect(headers).toMatchObject({
      'content-type': expect.stringContaining(type),
      'content-encoding': 'br',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  }
  expect((await send(`${url}/favicon.ico`)).headers['cache-control']).not.toContain('immutable');
});

test('the page and the service worker are never answered as unchanged', async () => {
  const { url } = await start({ webDir });
  for (const path of ['/', '/service-worker.js']) {
    const headers = { 'if-modified-since': new Date(2100, 0).toUTCString() };
    const answer = await send(url + path, { headers });
    expect(answer).toMatchObject({
      status: 200,
      headers: { 'cache-control': 'public, max-age=0' },
    });
    expect(answer.headers).not.toHaveProperty('etag');
  }
});

test('a share that no service worker answered opens Quick log without its text', async () => {
  const { url } = await start({ webDir });
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const body = `text=${'private '.repeat(4000)}`;
  expect(await send(`${url}/share`, { method: 'POST', headers, body })).toMatchObject({
    status: 303,
    headers: { location: '/log' },
    text: '',
  });
});

test('without the export, the API still answers', async () => {
  const { url } = await start({ webDir: join(dist, 'missing') });
  expect([(await send(url)).status, (await send(`${url}/health`)).status]).toEqual([404, 204]);
});

test.each([
  ['', false],
  ['http://pitches.example', false],
  ['https://pitches.example', true],
])('with PUBLIC_URL "%s", insisting on https is %s', async (PUBLIC_URL, https) => {
  const { headers } = await send((await start({ webDir, env: { PUBLIC_URL } })).url);
  const policy = headers['content-security-policy'];
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(policy.includes('upgrade-insecure-requests')).toBe(https);
  expect('strict-transport-security' in headers).toBe(https);
  expect(headers).not.toHaveProperty('cross-origin-opener-policy');
  expect(headers).not.toHaveProperty('cross-origin-embedder-policy');
});
