/** What the query timeout ends, and what it leaves alone. */
import { sql } from 'kysely';

import { openPostgres } from './postgres';
import { onPostgres } from '../testing/engines';

onPostgres((newDatabase) => {
  const open = [];
  afterEach(() => Promise.all(open.splice(0).map((db) => db.destroy())));
  async function connect(url, queryTimeoutMs) {
    open.push(await openPostgres(url, queryTimeoutMs));
    return open.at(-1);
  }

  test('a stuck query fails, is undone, and leaves no stuck connection in the pool', async () => {
    const { DATABASE_URL } = newDatabase();
    const [db, blocker] = [await connect(DATABASE_URL, 1000), await connect(DATABASE_URL)];
    const readAccounts = (from) => from.selectFrom('accounts').selectAll().execute();
    await blocker.transaction().execute(async (blocking) => {
      await sql`lock table accounts`.execute(blocking);
      await expect(readAccounts(db)).rejects.toThrow('timeout');
      const stuckWrite = db.transaction().execute(async (transaction) => {
        await sql`insert into deleted_tokens values ('a', 1)`.execute(transaction);
        await readAccounts(transaction);
      });
      await expect(stuckWrite).rejects.toThrow(/timeout|not queryable|terminated/);
      expect(await db.selectFrom('deleted_tokens').selectAll().execute()).toEqual([]);
    });
  });

  test('migrations have no timeout', async () => {
    const { DATABASE_URL } = newDatabase();
    await connect(DATABASE_URL, 1);
    const db = await connect(DATABASE_URL);
    expect(await db.selectFrom('checkpoints').selectAll().execute()).toEqual([]);
  });
});
