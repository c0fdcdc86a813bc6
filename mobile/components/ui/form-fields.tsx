import type { ReactElement } from 'react';
import { useController, useFormState, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { translateMessage } from '@/lib/i18n';
import { Banner } from './banner';
import { Button, type ButtonProps } from './button';
import { ChoiceChips } from './chips';
import { DateField, type DateFieldProps } from './date-field';
import { Select, type SelectProps } from './select';
import { TextField, type TextFieldProps } from './text-field';

interface OfForm<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
}

type Bound<Values extends FieldValues, Parsed, Props> = OfForm<Values, Parsed> & {
  name: FieldPath<Values>;
} & Omit<Props, 'value' | 'onChange' | 'error'>;

function useBinding<Values extends FieldValues, Parsed>(
  control: Control<Values, unknown, Parsed>,
  name: FieldPath<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  const value: string = field.value ?? '';
  return {
    value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    attach: field.ref,
    error: message && translateMessage(message),
  };
}

export function FormText<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<Values, Parsed, TextFieldProps>): ReactElement {
  const { value, onChange, onBlur, attach, error } = useBinding(control, name);
  return (
    <TextField {...props} ref={attach} value={value} onChangeText={onChange} onBlur={onBlur} error={error} />
  );
}

export function FormSelect<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<Values, Parsed, SelectProps<string>>): ReactElement {
  const { value, onChange, error } = useBinding(control, name);
  return <Select {...props} value={value} onChange={onChange} error={error} />;
}

export function FormChips<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<Values, Parsed, SelectProps<string>>): ReactElement {
  const { value, onChange, error } = useBinding(control, name);
  return <ChoiceChips {...props} value={value} onChange={onChange} error={error} />;
}

export function FormDate<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<Values, Parsed, DateFieldProps>): ReactElement {
  const { value, onChange, error } = useBinding(control, name);
  return <DateField {...props} value={value} onChange={onChange} error={error} />;
}

/** Why the last submission failed, when no single field is to blame. */
export function FormError<Values extends FieldValues, Parsed>({
  control,
}: OfForm<Values, Parsed>): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}

export function SubmitButton<Values extends FieldValues, Parsed>({
  control,
  ...props
}: OfForm<Values, Parsed> & ButtonProps): ReactElement {
  const { isSubmitting } = useFormState({ control });
  return <Button {...props} loading={isSubmitting} />;
}
