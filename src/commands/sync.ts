/** Asks the open account's sync loop for a turn. */
import { useAccountStore } from '@/store/account';

export const syncLoop = () => useAccountStore.getState().account?.sync;

export const syncNow = async () => syncLoop()?.syncNow();
export const retryFailedChanges = async () => syncLoop()?.retryFailed();
