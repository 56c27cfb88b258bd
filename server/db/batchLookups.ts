/** Answers the look-ups of one turn of the event loop with one query. */
import { setImmediate } from 'node:timers/promises';

/** Keeps a statement under both engines' limits on parameters. */
const MAX_KEYS = 1000;

/** A query starts after every look-up that it answers, so none gets an older state than its own. */
export function batchLookups<Value>(load: (keys: string[]) => Promise<Map<string, Value>>) {
  let open: { keys: string[]; found: Promise<Map<string, Value>> } | undefined;

  function openBatch() {
    const keys: string[] = [];
    const found = setImmediate().then(() => {
      if (open?.keys === keys) open = undefined;
      return load(keys);
    });
    return { keys, found };
  }

  return async (key: string): Promise<Value | undefined> => {
    if (!open || open.keys.length === MAX_KEYS) open = openBatch();
    open.keys.push(key);
    return (await open.found).get(key);
  };
}
