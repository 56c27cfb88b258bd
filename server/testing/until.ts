/** Waits for a state that no event announces. The test's own timeout ends a wait in vain. */
import { setTimeout } from 'node:timers/promises';

export async function until(isReached: () => boolean | Promise<boolean>) {
  while (!(await isReached())) await setTimeout(5, undefined, { ref: false });
}
