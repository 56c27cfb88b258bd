/** The question that waits for a yes or a no. */
import { create } from 'zustand';

interface Question {
  title: string;
  body?: string;
  yes: string;
  no?: string;
  destructive?: boolean;
}

export const useConfirmStore = create<{
  open: (Question & { answer: (confirmed: boolean) => void }) | null;
}>(() => ({ open: null }));

export function askToConfirm(question: Question): Promise<boolean> {
  useConfirmStore.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useConfirmStore.setState({ open: null });
      resolve(confirmed);
    };
    useConfirmStore.setState({ open: { ...question, answer } });
  });
}
