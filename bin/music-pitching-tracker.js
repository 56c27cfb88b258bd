#!/usr/bin/env node
// The installed command: runs the server on the project's own Node. Old Nodes must parse this file.
const { spawn } = require('child_process');
const { existsSync } = require('fs');
const { constants } = require('os');
const { dirname, join } = require('path');

const { name, version, description, dependencies, scripts } = require('../package.json');
require('./stop-with-npm');

const root = join(__dirname, '..');

const HELP = `Usage: ${name} [--help] [--version]

${description}

Serves the web app and its backend until Ctrl-C. Settings are environment variables:

  PORT          the port (4780); 0 picks a free one
  HOST          the address to listen on (127.0.0.1)
  DATA_DIR      the folder for the SQLite file (your user's data folder)
  DATABASE_URL  a postgres:// address, used instead of SQLite
  PUBLIC_URL    the address that browsers use, behind an HTTPS proxy

The others are in ${join(root, 'docs', 'self-hosting.md')}`;

function fail(message, exitCode = 1) {
  console.error(message);
  process.exit(exitCode);
}

/** The `node` package fetches its program in an install script, which an install may skip. */
function suitableNode() {
  const manifest = require.resolve('node/package.json');
  const pinned = join(dirname(manifest), require(manifest).bin.node);
  if (existsSync(pinned)) return pinned;
  if (process.versions.node.localeCompare(dependencies.node, 'en', { numeric: true }) >= 0)
    return process.execPath;
  return fail(
    `This needs Node ${dependencies.node}, and its own copy is missing because install scripts were` +
      ' skipped. Run `npm rebuild node --ignore-scripts=false` where you installed it.',
  );
}

function serve() {
  // The same flags as `npm start`, which is their one home.
  const flags = scripts.start.split(' ').slice(1);
  const server = join(root, flags.pop());
  if (!existsSync(server))
    fail('The app is not built. Install it again without --ignore-scripts, so that it builds.');

  const child = spawn(suitableNode(), [...flags, server], { stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('error', (error) => fail(`Cannot start Node ${dependencies.node}: ${error.message}`));
  child.on('exit', (code, signal) => process.exit(signal ? 128 + constants.signals[signal] : code));
}

const answers = new Map([
  ['--help', HELP],
  ['-h', HELP],
  ['--version', version],
  ['-v', version],
]);
const args = process.argv.slice(2);
const unknown = args.find((arg) => !answers.has(arg));

if (unknown !== undefined) fail(`Unknown argument "${unknown}". See ${name} --help.`, 2);
else if (args.length > 0) console.log(answers.get(args[0]));
else serve();
