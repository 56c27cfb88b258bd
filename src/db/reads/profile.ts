/** The account's settings. */
import type { Db } from '../tables';

export const readProfile = (db: Db) =>
  db.selectFrom('profile').selectAll().executeTakeFirstOrThrow();
