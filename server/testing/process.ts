/** Runs the built server as a child process. Uses only Node's own modules. */
import { spawn } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const root = join(__dirname, '../..');

/** Node's arguments in `npm start`. */
const startArguments = (): string[] =>
  JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'))
    .scripts.start.split(' ')
    .slice(1);

export const RAISED_RATE_LIMITS = {
  MAX_FAILED_SIGN_INS: '1000000',
  MAX_ACCOUNTS: '1000000',
  MAX_NEW_ACCOUNTS: '1000000',
  MAX_REQUESTS: '1000000000',
};

export interface ServerProcess {
  /** `http://localhost:<port>` */
  url: string;
  port: number;
  pid: number;
  dataDir: string;
  /** All that it has printed so far. */
  output(): string;
  /** Ends the process and keeps its data, for a restart. Answers the exit code. */
  kill(signal?: NodeJS.Signals): Promise<number | null>;
  /** Ends the process, and removes the data folder unless `env` named it. */
  stop(): Promise<void>;
}

/** Rejects with the server's `exitCode` and `output` when it ends before it is ready. */
export async function spawnServer(env: Record<string, string> = {}): Promise<ServerProcess> {
  const dataDir = env.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'pitch-server-'));
  // The pinned Node, and none of the caller's settings: a DATABASE_URL there could be a real one.
  const child = spawn(join(root, 'node_modules/node/bin/node'), startArguments(), {
    cwd: root,
    env: { PORT: '0', DATA_DIR: dataDir, ...RAISED_RATE_LIMITS, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killOnExit = () => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  const closed = new Promise<number | null>((resolve) => child.once('close', resolve));
  void closed.then(() => process.off('exit', killOnExit));

  function kill(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return closed;
  }
  async function stop() {
    await kill(env.DATA_DIR ? 'SIGTERM' : 'SIGKILL');
    if (!env.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
  }

  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  child.stdout.on('data', (chunk) => (output += chunk));
  const port = await new Promise<number | null>((resolve, reject) => {
    child.once('error', reject).once('close', () => resolve(null));
    child.stdout.on('data', function findAddress() {
      const match = /running at http:\/\/localhost:(\d+)\n/.exec(output);
      if (!match) return;
      child.stdout.off('data', findAddress);
      resolve(Number(match[1]));
    });
  });
  if (port === null) {
    await stop();
    const error = new Error(`The server did not start: ${output}`);
    throw Object.assign(error, { exitCode: child.exitCode, output });
  }
  const url = `http://localhost:${port}`;
  return { url, port, pid: child.pid!, dataDir, output: () => output, kill, stop };
}
