/** The sheets and questions that are open, with the topmost last. */
import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

export const useOpenSheets = create<string[]>(() => []);

/** Lists a sheet while it is mounted, and answers its id there. */
export function useSheetPlace() {
  const id = useId();
  useLayoutEffect(() => {
    useOpenSheets.setState((open) => [...open, id], true);
    return () => useOpenSheets.setState((open) => open.filter((other) => other !== id), true);
  }, [id]);
  return id;
}
