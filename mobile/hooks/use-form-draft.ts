import { useCallback, useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { device } from '@/lib/sync/device';
import { ignore } from '@/lib/sync/timing';

interface FormDraft {
  /** The form opened with what was typed earlier. */
  restored: boolean;
  discard(): Promise<void>;
}

/** Keeps a half-filled form through a lost connection and a restart. Not for passwords. */
export function useFormDraft<Values extends FieldValues, Context, Output>(
  key: string,
  { reset, subscribe }: UseFormReturn<Values, Context, Output>,
): FormDraft {
  const name = `form ${key}`;
  const [restored, setRestored] = useState(() => device.kept.get(name) !== undefined);

  useEffect(() => {
    const draft = device.kept.get<Values>(name);
    if (draft) reset(draft, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      // A reset names no field, and must not bring back a draft that was just discarded.
      callback: ({ values, name: field }) => {
        if (field) void device.kept.set(name, JSON.parse(JSON.stringify(values))).catch(ignore);
      },
    });
  }, [name, reset, subscribe]);

  const discard = useCallback(async () => {
    setRestored(false);
    await device.kept.set(name, undefined).catch(ignore);
  }, [name]);
  return { restored, discard };
}
