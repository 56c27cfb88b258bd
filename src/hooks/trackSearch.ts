/** The text in Quick log's track box. A shared one goes on top of an unused link, which comes back. */
import { createStore, useStore } from 'zustand';

import { holdsAddress } from '@/domain/sharedTitle';

interface Box {
  /** The last is the one in sight. */
  texts: string[];
  /** Counts the changes that were not typed. The box holds its own text, and starts anew with each. */
  fills: number;
}

/** A store, so that typing redraws the tracks and not the whole of Quick log. */
export const createTrackBox = () => createStore<Box>(() => ({ texts: [], fills: 0 }));

export function useTrackSearch(box: ReturnType<typeof createTrackBox>) {
  const { texts, fills } = useStore(box);
  const beneath = texts.slice(0, -1);
  const fill = (next: (now: string[]) => string[]) =>
    box.setState((now) => ({ texts: next(now.texts), fills: now.fills + 1 }));

  return {
    query: texts.at(-1) ?? '',
    hasLinkBeneath: beneath.length > 0,
    fills,
    type(typed: string) {
      if (!typed && beneath.length > 0) fill(() => beneath);
      else box.setState({ texts: [...beneath, typed.trim()] });
    },
    receive: (shared: string[]) =>
      fill((now) => [
        ...now.filter((text) => holdsAddress(text) && !shared.includes(text)),
        ...shared,
      ]),
    /** By its text, since a form may use one link after another has come. */
    drop: (used: string) => fill((now) => now.filter((text) => text !== used)),
  };
}
