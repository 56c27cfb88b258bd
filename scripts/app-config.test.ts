/** The app's configuration, written by the script that Gradle and Xcode run in every build. */
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { version } from '../package.json';

const root = join(__dirname, '..');
const script = join(root, 'node_modules/expo-constants/scripts/getAppConfig.js');
let project;

// A copy, since the checkout may have an .env file of its own.
beforeEach(() => {
  project = mkdtempSync(join(tmpdir(), 'pitch-config-'));
  for (const file of ['package.json', 'app.json', 'app.config.js'])
    cpSync(join(root, file), join(project, file));
  symlinkSync(join(root, 'node_modules'), join(project, 'node_modules'), 'junction');
});
afterEach(() => rmSync(project, { recursive: true }));

function embeddedConfig(mode, env = {}) {
  const args = [script, project, project, 'android', 'false', mode];
  const { status, stderr } = spawnSync(process.execPath, args, { env, encoding: 'utf8' });
  if (status !== 0) throw new Error(stderr);
  return JSON.parse(readFileSync(join(project, 'app.config'), 'utf8'));
}

test.each(['http://pitches.example.com', 'https://example.com/pitches'])(
  'a release build fails with API_URL %s',
  (API_URL) => {
    expect(() => embeddedConfig('production', { API_URL })).toThrow('must be an https address');
  },
);

test('a release build carries the version and the address in .env.production', () => {
  writeFileSync(join(project, '.env.production'), 'API_URL=https://pitches.example.com\n');
  expect(embeddedConfig('production')).toMatchObject({
    version,
    scheme: 'pitchtracker',
    extra: { apiUrl: 'https://pitches.example.com' },
  });
});

test.each(['development', 'production'])('a %s build needs no address', (mode) => {
  expect(embeddedConfig(mode).extra).not.toHaveProperty('apiUrl');
});

test('what app.json has in `extra` reaches the build', () => {
  const file = join(project, 'app.json');
  const { expo } = JSON.parse(readFileSync(file, 'utf8'));
  writeFileSync(file, JSON.stringify({ expo: { ...expo, extra: { channel: 'beta' } } }));
  const apiUrl = 'https://pitches.example.com';
  expect(embeddedConfig('production', { API_URL: apiUrl }).extra).toMatchObject({
    channel: 'beta',
    apiUrl,
  });
});
