// Builds the web app and the server into dist/, each only when its sources have changed.
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expo, root, run } from './tools.mjs';

const shared = ['pnpm-lock.yaml', 'tsconfig.json', 'scripts/build.mjs'];

const targets = [
  {
    name: 'web',
    sources: ['{src,assets,public,service-worker}/**/*.*', 'app.*', '{babel,metro}.config.js'],
    build() {
      // The service worker caches every file that it finds there.
      rmSync(join(root, 'dist/web'), { recursive: true, force: true });
      expo('export', '--platform', 'web', '--output-dir', 'dist/web');
      run('tsdown/dist/run.mjs', ['--config', 'service-worker/tsdown.config.mjs']);
    },
  },
  {
    name: 'server',
    sources: ['{bin,server,src/domain,src/theme,src/i18n}/**/*.*', 'tsdown.config.mjs'],
    build: () => run('tsdown/dist/run.mjs', []),
  },
];

function hashOf(patterns) {
  const hash = createHash('sha256');
  const files = globSync(patterns, { cwd: root, exclude: ['**/*.test.*', '**/testing/**'] });
  for (const file of files.sort()) hash.update(file).update(readFileSync(join(root, file)));
  return hash.digest('hex');
}

for (const { name, sources, build } of targets) {
  const stamp = join(root, 'dist', `${name}.hash`);
  const hash = hashOf([...shared, ...sources]);
  const built = existsSync(join(root, 'dist', name)) && existsSync(stamp);
  if (built && readFileSync(stamp, 'utf8') === hash) continue;
  console.log(`Building dist/${name}…`);
  rmSync(stamp, { force: true });
  build();
  writeFileSync(stamp, hash);
}
