import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './field';
import { OptionSheet, type Option } from './option-sheet';
import { PickerBox } from './picker-box';

export interface SelectProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
  placeholder?: string;
}

export function Select<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        error={field.error}
        chosen={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('choose')}
        icon="expand-more"
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
