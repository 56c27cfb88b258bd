/** Holds a pull until there is something to answer. It keeps no database connection meanwhile. */
import type { ServerResponse } from 'node:http';

import type { Caller, SessionChecker } from '../auth/sessions';
import type { ServerContext } from '../context';
import { hasNews, type PullRequest } from './pull';

interface Wait {
  caller: Caller;
  pull: PullRequest;
  seconds: number;
  device?: string;
  response: ServerResponse;
}

/** Answers the caller as of the end of the wait, or null when too many of their requests wait. */
export async function waitForNews(
  { db, settings, wakeUps }: ServerContext,
  checkSession: SessionChecker,
  { caller, pull, seconds, device, response }: Wait,
): Promise<Caller | null> {
  let woken = Promise.withResolvers<void>();
  let isOver = seconds === 0 || response.closed;
  const wake = () => woken.resolve();
  function end() {
    isOver = true;
    wake();
  }

  const unwatch = wakeUps.watch(caller.userId, { device, wake, end }, settings.MAX_WAITING_PULLS);
  if (!unwatch) return null;
  const timer = setTimeout(end, seconds * 1000);
  response.once('close', end);
  try {
    if (isOver || pull.since < caller.lastStamp) return caller;
    for (;;) {
      // Each look starts after its wake-up is set, so a change is either seen or wakes the next.
      const present = await checkSession(caller.tokenHash);
      const changed = present.checkpoint !== caller.checkpoint;
      if (isOver || changed || (await hasNews(db, present, pull))) return present;
      await woken.promise;
      woken = Promise.withResolvers();
    }
  } finally {
    clearTimeout(timer);
    unwatch();
  }
}
