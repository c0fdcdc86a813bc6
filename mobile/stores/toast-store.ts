import { create } from 'zustand';

export interface Toast {
  tone: 'success' | 'danger' | 'info';
  message: string;
}

const MOST_SHOWN = 3;
const readingTime = (message: string): number => 3_500 + message.length * 60;

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

function show(shown: Toast): void {
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter(({ message }) => message !== shown.message), shown].slice(-MOST_SHOWN),
  }));
  setTimeout(
    () => useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== shown) })),
    readingTime(shown.message),
  );
}

export const toast = {
  success: (message: string): void => show({ tone: 'success', message }),
  error: (message: string): void => show({ tone: 'danger', message }),
  info: (message: string): void => show({ tone: 'info', message }),
};
