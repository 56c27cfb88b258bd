// Generates android/ and ios/ from app.json, for a build with Gradle or Xcode.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { root, run } from './tools.mjs';

// Prebuild adds React Native to `dependencies`, after which the lockfile would no longer match.
const manifest = join(root, 'package.json');
const original = readFileSync(manifest);
process.on('exit', () => writeFileSync(manifest, original));

run('expo/bin/cli', ['prebuild', '--no-install', ...process.argv.slice(2)], { verbose: true });
