/** The first release's own app core and server, taken from the repository's history. */
/* eslint-disable @typescript-eslint/no-require-imports */
import { execFileSync, spawnSync } from 'node:child_process';
import * as fs from 'node:fs';
import { dirname, join, relative } from 'node:path';

const COMMIT = '9efb00b';
const root = join(__dirname, '../../..');
const folder = join(root, 'dist/first-release');

/** False in a shallow clone, and in a copy of the files alone. */
export const hasFirstRelease =
  spawnSync('git', ['cat-file', '-e', `${COMMIT}^{commit}`], { cwd: root }).status === 0;

if (!hasFirstRelease) process.stderr.write(`Skipped what needs commit ${COMMIT} from git.\n`);

function unpack() {
  fs.mkdirSync(dirname(folder), { recursive: true });
  const draft = fs.mkdtempSync(`${folder}-`);
  const input = execFileSync('git', ['archive', COMMIT, 'src', 'server'], {
    cwd: root,
    maxBuffer: 1e8,
  });
  execFileSync('tar', ['-x', '-C', draft], { input });
  for (const name of fs.globSync('**/*.ts', { cwd: draft })) {
    const file = join(draft, name);
    // The alias would lead to today's source.
    const source = `from './${relative(dirname(file), join(draft, 'src'))}/`;
    fs.writeFileSync(file, fs.readFileSync(file, 'utf8').replaceAll("from '@/", source));
  }
  try {
    fs.renameSync(draft, folder);
  } catch {
    // Another test file was quicker.
    fs.rmSync(draft, { recursive: true });
  }
}

/** The exports of these files, as one object. */
export function firstRelease(...paths) {
  if (!fs.existsSync(folder)) unpack();
  return Object.assign({}, ...paths.map((path) => require(join(folder, path))));
}

export const firstReleaseApp = () =>
  firstRelease(
    ...['labels', 'logPitches', 'pitches', 'tracks'].map((name) => `src/db/actions/${name}`),
    'src/db/localCopy',
    'src/db/reads/visibleIds',
    'src/sync/testing/phone',
    'src/sync/testing/unreliableApi',
  );
