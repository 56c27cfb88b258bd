/** Tells the requests that wait on an account to look at it again. */

export interface Watcher {
  /** What its device calls itself, if anything. */
  device?: string;
  /** The account may have changed. */
  wake(): void;
  /** The server is stopping. */
  end(): void;
}

export function createWakeUps() {
  const watchers = new Map<string, Set<Watcher>>();
  const everyWatcher = () => [...watchers.values()].flatMap((ofAccount) => [...ofAccount]);
  let relay: ((userId: string) => void) | undefined;
  let closed = false;

  function wake(userId: string, exceptDevice?: string) {
    for (const watcher of watchers.get(userId) ?? []) {
      if (!exceptDevice || watcher.device !== exceptDevice) watcher.wake();
    }
  }

  return {
    /** Answers the way to stop watching, or null when the account has `max` watchers already. */
    watch(userId: string, watcher: Watcher, max: number): (() => void) | null {
      const ofAccount = watchers.get(userId) ?? new Set();
      if (closed || ofAccount.size >= max) return null;
      watchers.set(userId, ofAccount.add(watcher));
      return () => {
        if (ofAccount.delete(watcher) && ofAccount.size === 0) watchers.delete(userId);
      };
    },
    /** Call it after committing a change to an account's rows or sessions. */
    announce(userId: string, exceptDevice?: string) {
      wake(userId, exceptDevice);
      relay?.(userId);
    },
    /** Sets how announcements reach the other servers on the database. */
    relayThrough: (send: (userId: string) => void) => void (relay = send),
    wake,
    wakeAll: () => everyWatcher().forEach((watcher) => watcher.wake()),
    count: () => everyWatcher().length,
    close() {
      closed = true;
      everyWatcher().forEach((watcher) => watcher.end());
    },
  };
}

export type WakeUps = ReturnType<typeof createWakeUps>;
