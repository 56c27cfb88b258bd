/** Saving from a form: a failure stays with it as `problem`, and a double tap saves once. */
import { useRef, useState } from 'react';

import { whyNotSaved, write } from '@/commands/writes';
import type { Action } from '@/db/localCopy';

export function useSave() {
  const taken = useRef(false);
  const [problem, setProblem] = useState<string | null>(null);

  /** Answers null when nothing was saved. */
  async function save(action: Action, undoMessage?: string) {
    if (taken.current) return null;
    taken.current = true;
    setProblem(null);
    try {
      return await write(action, undoMessage);
    } catch (error) {
      taken.current = false;
      setProblem(whyNotSaved(error));
      return null;
    }
  }

  /** For a form that stays open after it was saved. */
  const allowAnother = () => {
    taken.current = false;
  };

  return { save, allowAnother, problem };
}
