/** The question that waits for a yes or a no. */
import { create } from 'zustand';

interface Question {
  title: string;
  body?: string;
  yes: string;
  no?: string;
  destructive?: boolean;
  /** Work is under way that will settle the question unless the user does. */
  busy?: boolean;
}

export const useConfirmStore = create<{
  open: (Question & { answer: (confirmed: boolean) => void }) | null;
}>(() => ({ open: null }));

export const withdrawQuestion = () => useConfirmStore.getState().open?.answer(false);

export function askToConfirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useConfirmStore.setState({ open: null });
      resolve(confirmed);
    };
    useConfirmStore.setState({ open: { ...question, answer } });
  });
}
