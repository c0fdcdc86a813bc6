import type { ReactElement } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, FormError, goBack, SubmitButton } from '@/components/ui';

interface GuestFormEndProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  label: string;
  onSubmit(): void;
}

export function GuestFormEnd<Values extends FieldValues, Parsed>({
  control,
  label,
  onSubmit,
}: GuestFormEndProps<Values, Parsed>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <FormError control={control} />
      <Column gap="xs">
        <SubmitButton control={control} label={label} onPress={onSubmit} />
        <Button compact variant="ghost" label={t('backToSignIn')} onPress={() => goBack('/sign-in')} />
      </Column>
    </>
  );
}
