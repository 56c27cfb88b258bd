/** The installed command, laid out as npm installs it, around the real built server. */
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import manifest from '../package.json';
import { send } from '../server/testing/http';

const root = join(__dirname, '..');
let folder;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'pitch-command-'));
  cpSync(join(root, 'bin'), join(folder, 'bin'), { recursive: true });
  writeFileSync(join(folder, 'package.json'), JSON.stringify(manifest));
  for (const name of ['dist', 'node_modules'])
    symlinkSync(join(root, name), join(folder, name), 'junction');
});
afterEach(() => rmSync(folder, { recursive: true }));

const launch = (launcher, args = [], env = {}) =>
  launcher(process.execPath, [manifest.bin[manifest.name], ...args], {
    cwd: folder,
    env: { PORT: '0', DATA_DIR: 'data', ...env },
    encoding: 'utf8',
  });

const refusal = (status, start) => ({
  status,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^${start}.*\n$`)),
});

test('answers --version and --help without starting', () => {
  expect(launch(spawnSync, ['--version'])).toMatchObject({
    status: 0,
    stdout: `${manifest.version}\n`,
  });
  expect(launch(spawnSync, ['--help'])).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/^Usage: music-pitching-tracker .*DATA_DIR/s),
  });
  expect(existsSync(join(folder, 'data'))).toBe(false);
});

test('refuses an unknown argument and a bad setting in one line', () => {
  expect(launch(spawnSync, ['--port=80'])).toMatchObject(
    refusal(2, 'Unknown argument "--port=80"'),
  );
  expect(launch(spawnSync, [], { PORT: 'eighty' })).toMatchObject(refusal(1, 'PORT must be'));
});

test('says what a skipped install script left out', () => {
  const nodeManifest = 'node_modules/node/package.json';
  rmSync(join(folder, 'node_modules'));
  cpSync(join(root, nodeManifest), join(folder, nodeManifest));
  // The Node that runs this test is new enough, so the server gets as far as its settings.
  expect(launch(spawnSync, [], { PORT: 'eighty' })).toMatchObject(refusal(1, 'PORT must be'));

  const needsNewerNode = { ...manifest, dependencies: { node: '100.0.0' } };
  writeFileSync(join(folder, 'package.json'), JSON.stringify(needsNewerNode));
  expect(launch(spawnSync)).toMatchObject(refusal(1, 'This needs Node 100.0.0.*npm rebuild node'));

  rmSync(join(folder, 'dist'));
  expect(launch(spawnSync)).toMatchObject(refusal(1, 'The app is not built'));
});

test.each(['SIGINT', 'SIGTERM'])('serves until %s, which reaches the server', async (signal) => {
  const command = launch(spawn);
  const url = /http:\S+/.exec(await once(command.stdout, 'data'))[0];
  const health = await send(`${url}/health`);
  command.kill(signal);
  expect(await once(command, 'close')).toEqual([0, null]);
  expect(health.status).toBe(204);
  await expect(send(`${url}/health`)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});

test.each([manifest.scripts.start, `node ${manifest.bin[manifest.name]}`])(
  '`%s` stops when npm’s shell dies',
  async (script) => {
    const env = { PATH: dirname(process.execPath), PORT: '0', DATA_DIR: 'data' };
    const shell = spawn(`${script}; exit`, {
      shell: true,
      cwd: folder,
      env: { ...env, npm_lifecycle_event: 'start' },
    });
    const url = /http:\S+/.exec(await once(shell.stdout, 'data'))[0];
    shell.kill();
    // Comes only once the server has let go of the shell's output.
    await once(shell, 'close');
    await expect(send(`${url}/health`)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  },
);
