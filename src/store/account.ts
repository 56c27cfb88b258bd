/** Who is signed in, and their open local copy. */
import { create } from 'zustand';

import type { Api } from '@/api/client';
import type { LocalCopy } from '@/db/localCopy';
import type { CopyEntry } from '@/domain/copies';
import type { SyncLoop } from '@/sync/loop';

export interface Account {
  /** Of its local copy, by which it is listed in `copies`. */
  file: string;
  api: Api;
  copy: LocalCopy;
  sync: SyncLoop;
}

interface AccountState {
  /** A browser's tab is `waiting` for another to give up the database, or has let it go `elsewhere`. */
  phase: 'starting' | 'waiting' | 'elsewhere' | 'started';
  startError: unknown;
  account: Account | null;
  /** Every copy on this device, the open one too. */
  copies: CopyEntry[];
  signingIn: boolean;
  signInProblem: string | null;
}

export const useAccountStore = create<AccountState>(() => ({
  phase: 'starting',
  startError: null,
  account: null,
  copies: [],
  signingIn: false,
  signInProblem: null,
}));

export function currentAccount(): Account {
  const { account } = useAccountStore.getState();
  if (!account) throw new Error('Nobody is signed in');
  return account;
}
