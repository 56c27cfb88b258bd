/** Who is signed in, and their open local copy. */
import { create } from 'zustand';

import type { LocalCopy } from '@/db/localCopy';
import type { SyncLoop } from '@/sync/loop';

export interface Account {
  token: string;
  copy: LocalCopy;
  sync: SyncLoop;
}

interface AccountState {
  /** `elsewhere` while another browser tab holds the database. */
  phase: 'starting' | 'elsewhere' | 'started';
  startError: unknown;
  account: Account | null;
  signingIn: boolean;
  signInProblem: string | null;
}

export const useAccountStore = create<AccountState>(() => ({
  phase: 'starting',
  startError: null,
  account: null,
  signingIn: false,
  signInProblem: null,
}));

export function currentAccount(): Account {
  const { account } = useAccountStore.getState();
  if (!account) throw new Error('Nobody is signed in');
  return account;
}
