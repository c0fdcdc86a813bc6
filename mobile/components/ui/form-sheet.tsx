import type { ReactElement, ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { FormError, SubmitButton } from './form-fields';
import { Sheet } from './sheet';

interface FormSheetProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a sheet, which asks before it closes on typed text. */
export function FormSheet<Values extends FieldValues, Parsed>({
  control,
  submitLabel,
  onSubmit,
  children,
  ...sheet
}: FormSheetProps<Values, Parsed>): ReactElement {
  const { isDirty } = useFormState({ control });
  return (
    <Sheet
      {...sheet}
      dirty={isDirty}
      footer={<SubmitButton control={control} label={submitLabel} onPress={onSubmit} />}
    >
      {children}
      <FormError control={control} />
    </Sheet>
  );
}
