/** Takes the screens' reads to the one connection. */
import type { Db } from './tables';

export type Reader = <Answer>(read: (db: Db) => Promise<Answer>) => Promise<Answer>;

/**
 * The reads that wait for the connection take it together, and answer together. So no commit comes
 * between them, and a screen draws their answers once. They run on `unqueued`, which hands SQLite all
 * of their statements at once, so that it works while the screen is being drawn.
 */
export function createReader(db: Db, unqueued: Db): Reader {
  let next: { start: Promise<Db>; end: Promise<unknown>; answers: Promise<unknown>[] } | null =
    null;

  function queueTurn() {
    const answers: Promise<unknown>[] = [];
    let begin: (db: Db) => void;
    const start = new Promise<Db>((resolve) => (begin = resolve));
    const end = db.connection().execute(() => {
      next = null;
      begin(unqueued);
      return Promise.allSettled(answers);
    });
    return { start, end, answers };
  }

  return async (read) => {
    const { start, end, answers } = (next ??= queueTurn());
    const answer = start.then(read);
    answers.push(answer);
    await end;
    return answer;
  };
}
