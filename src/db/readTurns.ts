/** Takes the screens' reads to the one connection. */
import type { Db } from './tables';

type Read = (held: Db) => Promise<unknown>;

const nextTurns = new WeakMap<Db, { reads: Read[]; answers: Promise<Promise<unknown>[]> }>();

/**
 * The reads that wait for the one connection take it together, and answer together. So no commit comes
 * between them, and a screen draws their answers once.
 */
export async function readInTurn<Answer>(
  db: Db,
  read: (held: Db) => Promise<Answer>,
): Promise<Answer> {
  const turn = nextTurns.get(db) ?? startTurn(db);
  const place = turn.reads.push(read) - 1;
  return (await turn.answers)[place] as Promise<Answer>;
}

function startTurn(db: Db) {
  const reads: Read[] = [];
  const answers = db.connection().execute(async (held) => {
    nextTurns.delete(db);
    const each: Promise<unknown>[] = [];
    // One by one, so that a screen which closes meanwhile can still cancel its own.
    for (const read of reads) {
      each.push(Promise.resolve(held).then(read));
      await Promise.allSettled(each.slice(-1));
    }
    return each;
  });
  nextTurns.set(db, { reads, answers });
  return { reads, answers };
}
