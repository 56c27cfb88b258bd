// Generates the native projects in a copy, and checks that they ask only for what the app uses.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { root, run, temporaryFolder } from './tools.mjs';

const project = temporaryFolder();
for (const name of ['package.json', 'app.json', 'app.config.js', 'assets', 'scripts'])
  cpSync(join(root, name), join(project, name), { recursive: true });
symlinkSync(join(root, 'node_modules'), join(project, 'node_modules'), 'junction');
execFileSync(process.execPath, [join(project, 'scripts/native-projects.mjs')]);

const read = (...path) => readFileSync(join(...path), 'utf8');
assert.equal(read(project, 'package.json'), read(root, 'package.json'));

// Gradle merges the manifests of the linked libraries into the app's, less those that it removes.
const linked = (command) =>
  JSON.parse(run('expo/bin/autolinking', [command, '--platform', 'android', '--json']));
const sourceFolders = [
  join(project, 'android/app'),
  ...linked('resolve').modules.flatMap(({ projects }) => projects),
  ...Object.values(linked('react-native-config').dependencies).map((it) => it.platforms.android),
].map((source) => source.sourceDir ?? source);
const requests = sourceFolders
  .flatMap((folder) => globSync(join(folder, 'src/{main,release}/AndroidManifest.xml')))
  .flatMap((manifest) => read(manifest).match(/<uses-permission[^>]+>/g) ?? []);
const namesIn = (tags) => new Set(tags.map((tag) => /android:name="([^"]+)"/.exec(tag)[1]));
const removed = namesIn(requests.filter((tag) => tag.includes('tools:node="remove"')));
const { permissions } = JSON.parse(read(root, 'app.json')).expo.android;
assert.deepEqual([...namesIn(requests).difference(removed)].sort(), permissions);

const keysIn = (file) => read(project, 'ios/PitchTracker', file).match(/(?<=<key>)[^<]+/g) ?? [];
// The share extension hands over its text through an App Group.
assert.deepEqual(keysIn('PitchTracker.entitlements'), ['com.apple.security.application-groups']);
assert.match(read(project, 'ios/expo-sharing-extension/Info.plist'), /SupportsWebURLWithMaxCount/);
assert.match(
  read(project, 'android/app/src/main/AndroidManifest.xml'),
  /action\.SEND"\/>\s*<data android:mimeType="text\/plain"/,
);
assert.match(
  read(project, 'ios/PitchTracker/Info.plist'),
  /ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/,
);
// The development client adds this one, and strips it from release builds.
assert.deepEqual(
  keysIn('Info.plist').filter((key) => /UsageDescription|BackgroundModes/.test(key)),
  ['NSLocalNetworkUsageDescription'],
);
console.log('The Android and iOS projects generate, with only the permissions in use.');
