/** The server's time as this device last knew it, so that a wrong clock wins no merges. */
import { readSyncStates } from './syncState';
import type { Db } from './tables';

export type ServerClock = Awaited<ReturnType<typeof openServerClock>>;

export async function openServerClock(db: Db, deviceTime: () => Date) {
  const saved = await readSyncStates(db);
  let offset = Number(saved.clockOffset ?? 0);
  let lastHeard = Number(saved.serverTime ?? 0);

  return {
    /** Never before the server's last answer, though the device's clock was put back since. */
    now: () => new Date(Math.max(deviceTime().getTime() + offset, lastHeard)).toISOString(),

    /** The server answered at some time since `sentAt`, so an offset in that range stays. */
    learn(serverTime: number, sentAt: Date) {
      const least = serverTime - deviceTime().getTime();
      if (offset < least || offset > serverTime - sentAt.getTime()) offset = least;
      lastHeard = serverTime;
    },

    toSave: () => ({ clockOffset: String(offset), serverTime: String(lastHeard) }),
  };
}
