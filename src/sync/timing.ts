/** When the next sync is due. */

const POLL_MS = 30_000;

const MAX_RETRY_MS = 5 * 60_000;

/** 2 s after the first failure, then 4 s and so on, up to 5 min. */
export const retryDelay = (failures: number) => Math.min(1000 * 2 ** failures, MAX_RETRY_MS);

/** A server that does not hold requests is in effect asked twice a minute. */
export const rewatchDelay = (misses: number) => Math.min(retryDelay(misses), POLL_MS);

/** Runs something later, and answers the way to cancel it. */
export type Schedule = (run: () => void, delayMs: number) => () => void;

export const scheduleOnTimer: Schedule = (run, delayMs) => {
  const timer = setTimeout(run, delayMs);
  return () => clearTimeout(timer);
};

/** Lets a request leave, and a tap be handled, before the next piece of work. */
export const nextTurn = () => new Promise((resolve) => setTimeout(resolve, 0));
