/** Makes the transactions that change one account take turns, on both engines. */
import type { Database } from './tables';

/** Holds the account until commit. Undefined when it is gone. */
export const lockAccount = (transaction: Database, userId: string) =>
  transaction
    .updateTable('accounts')
    .set(({ ref }) => ({ last_stamp: ref('last_stamp') }))
    .where('id', '=', userId)
    .returning(['id', 'last_stamp', 'row_count', 'byte_count', 'checkpoint', 'unfiled_checkpoints'])
    .executeTakeFirst();

export type LockedAccount = NonNullable<Awaited<ReturnType<typeof lockAccount>>>;
