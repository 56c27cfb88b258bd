// Starts the backend on the local network, then Expo's development server, and stops them together.
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import getPort, { portNumbers } from 'get-port';

import { backendSettings, expoFlags, expoSettings, lanAddress } from './phone-settings.cjs';
import { root } from './tools.mjs';
import '../bin/stop-with-npm.js';

const children = [];
const stopAll = () => children.forEach((child) => child.kill());

function start(args, settings, stdio) {
  const env = { ...process.env, ...settings };
  const child = spawn(process.execPath, args, { cwd: root, env, stdio });
  children.push(child);
  return child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}

/** Answers its port once it listens. If it cannot, it says why and this script ends. */
function startBackend(settings) {
  const backend = start(['bin/music-pitching-tracker.js'], settings, ['ignore', 'pipe', 'inherit']);
  return new Promise((resolve) => {
    createInterface(backend.stdout).on('line', (line) => {
      console.log(line);
      const port = /running at http:\/\/localhost:(\d+)/.exec(line)?.[1];
      if (port) resolve(port);
    });
  });
}

async function startBoth() {
  const address = await lanAddress(process.env.LAN_ADDRESS);
  // Chosen here, because the backend must know it before Expo starts.
  const expoPort = await getPort({ port: portNumbers(8081, 8099) });
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

  const settings = expoSettings(address, await startBackend(backendSettings(address, expoPort)));
  const flags = expoFlags(expoPort, process.argv.slice(2));
  start(['node_modules/expo/bin/cli', 'start', ...flags], settings, 'inherit');
  console.log(
    `The phone opens exp://${address}:${expoPort} and syncs with ${settings.LAN_API_URL}`,
  );
}

startBoth().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
  stopAll();
});
