// Runs the project's own command-line tools on the Node that runs this script.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const root = join(import.meta.dirname, '..');

const env = {
  ...process.env,
  // Nothing built here holds a backend's address. See app.config.js.
  WITHOUT_API_URL: '1',
  // Expo's command line would otherwise ask the network for versions and send telemetry.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Shows the tool's output only when it fails, unless `verbose`. Answers what it printed. */
export function run(script, args, { verbose = false } = {}) {
  const result = spawnSync(process.execPath, [join(root, 'node_modules', script), ...args], {
    cwd: root,
    env,
    stdio: verbose ? 'inherit' : 'pipe',
    encoding: 'utf8',
  });
  if (result.status === 0) return result.stdout;
  if (!verbose) console.error(result.stdout, result.stderr);
  process.exit(result.status ?? 1);
}

export const expo = (...args) => run('expo/bin/cli', args);

/** An empty folder that is removed when this script ends. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'pitch-check-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
