/** What the sync loop last reported. */
import { create } from 'zustand';

import type { SyncStatus } from '@/sync/status';

export const useSyncStatus = create<SyncStatus>(() => ({
  state: 'idle',
  lastSyncAt: null,
  needsUpdate: false,
  pulled: 0,
  waiting: 0,
  failed: [],
}));
