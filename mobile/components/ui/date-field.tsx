import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateInput, type DateInputProps } from './date-input';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Row } from './stack';

export type DateFieldProps = FieldProps & DateInputProps;

export function DateField({ value, onChange, min, ...field }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <Row gap="xs">
        <DateInput label={field.label} error={field.error} value={value} onChange={onChange} min={min} />
        {field.optional && value !== '' && (
          <IconButton
            icon="close"
            label={t('clearField', { label: field.label })}
            onPress={() => onChange('')}
          />
        )}
      </Row>
    </Field>
  );
}
