/** Lets a few callers work at a time, in the order that they asked. */

/** Each call waits for a turn, and answers the way to end it. Ending it twice does no harm. */
export function createTurns(atOnce: number) {
  const waiting: (() => void)[] = [];
  let free = atOnce;

  return async (): Promise<() => void> => {
    if (free > 0) free -= 1;
    else await new Promise<void>((resolve) => waiting.push(resolve));
    let ended = false;
    return () => {
      if (ended) return;
      ended = true;
      const next = waiting.shift();
      if (next) next();
      else free += 1;
    };
  };
}
