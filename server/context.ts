/** What the routes are given to work with. */
import type { Database } from './db/tables';
import type { Settings } from './settings';
import type { WakeUps } from './sync/wakeUps';

export interface ServerContext {
  settings: Settings;
  db: Database;
  wakeUps: WakeUps;
  /** Milliseconds since 1970. */
  now: () => number;
  /** The built web app. It may be missing, and then only the API is served. */
  webDir: string;
  fontDir: string;
}
