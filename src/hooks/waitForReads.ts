/** A tap waits for its reads, so that its result is drawn once, but not for a busy database. */
import { notifyManager } from '@tanstack/react-query';

const LONGEST_WAIT_MS = 60;

let wait: Promise<unknown> = Promise.resolve();

// Screens hear of the answers afterwards, or a closing form would object to what it has just saved.
notifyManager.setScheduler((notify) => void wait.then(() => setTimeout(notify)));

export function waitForReads(...reads: Promise<unknown>[]) {
  const limit = new Promise((end) => setTimeout(end, LONGEST_WAIT_MS));
  return (wait = Promise.race([Promise.allSettled(reads), limit]));
}
