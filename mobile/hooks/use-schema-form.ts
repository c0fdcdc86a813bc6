import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { errorText } from '@/lib/api/error-text';
import { ApiError } from '@/lib/api/errors';

export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Parsed> {
  return useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
}

/** Puts a refusal beside the fields that it names, and any other failure on the form as a whole. */
export function showFormError<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  error: unknown,
): void {
  const values = form.getValues();
  const blamed = Object.entries((error instanceof ApiError && error.fields) || {}).filter(
    ([name]) => name in values,
  );
  blamed.forEach(([name, message], index) =>
    form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
  );
  if (blamed.length === 0) form.setError('root', { message: errorText(error) });
}

/** Validates, saves once however often it is pressed, and shows a failure on the form, which keeps its text. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (values: Parsed) => Promise<unknown>,
): () => void {
  const busy = useRef(false);
  return () => {
    if (busy.current) return;
    busy.current = true;
    const submit = form.handleSubmit((values) => save(values).catch((error) => showFormError(form, error)));
    void submit().finally(() => {
      busy.current = false;
    });
  };
}
