import { useState } from 'react';
import { errorText } from '@/lib/api/error-text';
import { toast } from '@/stores/toast-store';

/** Runs what a button does, names it while it runs, and toasts its failure. */
export function useAttempt<Name extends string>(): [
  running: Name | null,
  attempt: (name: Name, action: () => Promise<unknown>) => void,
] {
  const [running, setRunning] = useState<Name | null>(null);
  const attempt = (name: Name, action: () => Promise<unknown>): void => {
    if (running) return;
    setRunning(name);
    void action()
      .catch((error: unknown) => toast.error(errorText(error)))
      .finally(() => setRunning(null));
  };
  return [running, attempt];
}
