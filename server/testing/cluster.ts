/** A throwaway PostgreSQL. */
import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';
export const MISSING = 'PostgreSQL is not installed (on Debian: apt-get install postgresql)';

export const binDir = [
  ...(existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : []).map((version) =>
    join(DEBIAN_HOME, version, 'bin'),
  ),
  ...(process.env.PATH ?? '').split(delimiter),
].find((dir) => existsSync(join(dir, 'initdb')) && existsSync(join(dir, 'postgres')));

/** It listens only on a socket in its own folder, so it needs no port and no password. */
export function startCluster() {
  const dir = mkdtempSync(join(tmpdir(), 'pitch-pg-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) chownSync(dir, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(binDir!, program), args, { ...user, cwd: dir, env: { LC_ALL: 'C' } });
  const control = (...args: string[]) => run('pg_ctl', '-D', 'data', '-l', 'log', '-w', ...args);

  run('initdb', '-D', 'data', '-U', 'tester', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  control('-o', `-k ${dir} -p 5432 -c listen_addresses=`, 'start');
  let count = 0;
  return {
    newDatabase() {
      const name = `pitches${++count}`;
      run('createdb', '-h', dir, '-p', '5432', '-U', 'tester', name);
      return { DATABASE_URL: `postgres://tester@/${name}?host=${dir}&port=5432` };
    },
    stop() {
      control('-m', 'immediate', 'stop');
      rmSync(dir, { recursive: true });
    },
  };
}
