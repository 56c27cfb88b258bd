/** Runs a suite once on SQLite and once on a throwaway PostgreSQL. */
import { binDir, MISSING, startCluster } from './cluster';
import { startStandIn, type StandIn, type StandInOptions } from './standIn';

/** Answers the settings for an empty database. */
type NewDatabase = () => Record<string, string>;

export function onPostgres(suite: (newDatabase: NewDatabase) => void) {
  if (!binDir && process.env.CI) {
    return test('on PostgreSQL', () => Promise.reject(new Error(`${MISSING}, and CI is set.`)));
  }
  if (!binDir) process.stderr.write(`Skipped the tests on PostgreSQL: ${MISSING}.\n`);
  (binDir ? describe : describe.skip)('on PostgreSQL', () => {
    let cluster: ReturnType<typeof startCluster> | undefined;
    beforeAll(() => void (cluster = startCluster()));
    describe('server', () => suite(() => cluster!.newDatabase()));
    afterAll(() => cluster?.stop());
  });
}

export function onBothEngines(suite: (newDatabase: NewDatabase) => void) {
  describe('on SQLite', () => suite(() => ({})));
  onPostgres(suite);
}

/** Answers a function that starts a stand-in on an empty database, for the length of one test. */
export function standInsOn(newDatabase: NewDatabase = () => ({})) {
  const running: StandIn[] = [];
  afterEach(() => Promise.all(running.splice(0).map((server) => server.stop())));
  return async (options: StandInOptions = {}) => {
    const server = await startStandIn({ ...options, env: { ...newDatabase(), ...options.env } });
    running.push(server);
    return server;
  };
}
