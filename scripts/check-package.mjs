// Installs the packed tarball into an empty folder, and uses its command as an owner would.
import assert from 'node:assert/strict';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { root, temporaryFolder } from './tools.mjs';

const { name, version } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
const folder = temporaryFolder();
const shell = (command, cwd = folder) => execSync(command, { cwd, encoding: 'utf8' }).trim();

shell(`npm pack --loglevel error --pack-destination "${folder}"`, root);
shell(`npm install --prefix . --no-audit --no-fund --loglevel error ./${name}-${version}.tgz`);

// npm leaves some names out of a tarball, and the web build keeps its fonts under `node_modules`.
const builtFiles = (cwd) => globSync('dist/{web,server}/**/*', { cwd }).sort();
assert.deepEqual(builtFiles(join(folder, 'node_modules', name)), builtFiles(root));

assert.equal(shell(`npx --no -- ${name} --version`), version);
assert.match(shell(`npx --no -- ${name} --help`), /^Usage: /);

const command = spawn(join(folder, 'node_modules/.bin', name), {
  cwd: folder,
  env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: 'data' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
try {
  const [url] = /http:\S+/.exec(await once(command.stdout, 'data'));
  assert.equal((await fetch(`${url}/health`)).status, 204);
  const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(url)).text());
  // One missing file would keep the service worker from installing.
  const worker = await (await fetch(`${url}/service-worker.js`)).text();
  const cached = [...worker.matchAll(/url:["`](\/[^"`]+)/g)].map(([, path]) => path);
  assert.ok(cached.includes(script) && cached.includes('/manifest.webmanifest'));
  for (const path of cached)
    assert.equal((await fetch(url + path, { method: 'HEAD' })).status, 200, path);
} finally {
  command.kill();
}
assert.deepEqual(await once(command, 'close'), [0, null]);
console.log('The tarball installs, and its command serves the app.');
