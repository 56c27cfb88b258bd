// Bundles the service worker into the web export, with a list of whatever the export wrote.
import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { defineConfig } from 'tsdown';

import { HASHED_NAME } from '../src/domain/webApp.ts';

const outDir = join(import.meta.dirname, '../dist/web');

const files = readdirSync(outDir, { recursive: true, withFileTypes: true })
  .filter((entry) => entry.isFile())
  .map(({ parentPath, name }) => join(parentPath, name))
  .sort()
  .map((file) => ({
    url: `/${relative(outDir, file).replaceAll(sep, '/')}`,
    revision: HASHED_NAME.test(file) ? null : hash('sha256', readFileSync(file)),
  }));

export default defineConfig({
  entry: 'main.ts',
  outDir,
  clean: false,
  format: 'iife',
  platform: 'browser',
  minify: true,
  dts: false,
  logLevel: 'warn',
  deps: { onlyBundle: false },
  define: { BUILT_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  outputOptions: { entryFileNames: 'service-worker.js' },
});
