/** The copies on this device, as screens see them. */
import { useAccountStore } from '@/store/account';

export const useOpenCopy = () =>
  useAccountStore(({ account, copies }) => copies.find(({ file }) => file === account?.file));

export function useOtherCopies() {
  const open = useOpenCopy();
  return useAccountStore(({ copies }) => copies).filter((entry) => entry !== open);
}
