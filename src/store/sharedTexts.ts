/** Texts on their way to Quick log. They hold private links, so they never travel in an address. */
import { create } from 'zustand';

import { keepWaiting, readWaiting } from '@/lib/incomingShare';

/** Longer than any link that can be saved, so that none is cut and then taken for whole. */
export const LONGEST_PASTE = 5001;

const useSharedTexts = create<string[]>(() => readWaiting()?.split('\n') ?? []);
useSharedTexts.subscribe((texts) => keepWaiting(texts.join('\n')));

/** Quick log opens with it as soon as someone is signed in and no sheet is in the way. */
export function receiveText(shared: string) {
  const text = shared.replace(/\s+/g, ' ').trim().slice(0, LONGEST_PASTE);
  if (text) useSharedTexts.setState((texts) => [...texts, text], true);
}

export function takeSharedTexts() {
  const texts = useSharedTexts.getState();
  useSharedTexts.setState([], true);
  return texts;
}

export const useTextIsWaiting = () => useSharedTexts((texts) => texts.length > 0);
