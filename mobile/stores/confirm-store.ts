import { create } from 'zustand';
import { LAYER_GAP_MS } from '@/constants/layers';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useQuestion = create<{ open: (Question & { answer(yes: boolean): void }) | null }>(() => ({
  open: null,
}));

export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestion.setState({ open: null });
      // The answer often closes the sheet that asked.
      setTimeout(() => resolve(yes), LAYER_GAP_MS);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}
