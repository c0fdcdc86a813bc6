import { organizationChangeInput, type Organization } from '@docflow/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { verbatimInput } from '@/components/account/input-kinds';
import { Badge, Chip, FormError, FormText, Row, SubmitButton } from '@/components/ui';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { administer } from '@/lib/admin/administer';
import { api } from '@/lib/api/client';
import { deviceTimeZone } from '@/lib/format/device-zone';
import { confirm } from '@/stores/confirm-store';
import { useMe } from '@/stores/session-store';
import { toast } from '@/stores/toast-store';
import { AdminPage } from './admin-page';
import { Loaded } from './loaded';

const typedNumber = z.string().transform((typed) => Number(typed.replace(/[\s,]/g, '')));
const schema = organizationChangeInput.extend({
  nextNumber: typedNumber.pipe(organizationChangeInput.shape.nextNumber.unwrap()),
});

const valuesOf = ({ name, timeZone, nextNumber }: Organization): z.input<typeof schema> => ({
  name,
  timeZone,
  nextNumber: String(nextNumber),
});

function DetailsForm({ organization }: { organization: Organization }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const form = useSchemaForm(schema, valuesOf(organization));
  const { control, reset } = form;
  const { dirtyFields } = useFormState({ control });
  const zone = deviceTimeZone();
  const typedZone = useWatch({ control, name: 'timeZone' });
  useEffect(() => reset(valuesOf(organization), { keepDirtyValues: true }), [organization, reset]);

  const submit = useSubmit(form, async ({ nextNumber, ...details }) => {
    const raised = dirtyFields.nextNumber && nextNumber > (organization.nextNumber ?? 0);
    const question = {
      title: t('details.raiseQuestion', { number: nextNumber }),
      message: t('details.raiseNote'),
      confirmLabel: t('details.raise'),
    };
    if (raised && !(await confirm(question))) return;
    // Clerks use numbers while this form is open, so an untouched one is not sent back.
    const changes = dirtyFields.nextNumber ? { ...details, nextNumber } : details;
    reset(valuesOf(await administer(api.patch<Organization>(`/organizations/${organization.id}`, changes))));
    toast.success(t('details.saved'));
  });

  return (
    <>
      <Row wrap>
        <Badge tone="accent" label={organization.code} />
        <Badge label={t(`common:organizationType.${organization.type}`)} />
      </Row>
      <FormText control={control} name="name" label={t('details.name')} />
      <FormText
        control={control}
        name="timeZone"
        label={t('details.timeZone')}
        hint={t('details.timeZoneHint')}
        {...verbatimInput}
      />
      {typedZone !== zone && (
        <Row>
          <Chip
            icon="my-location"
            label={t('details.useDeviceZone', { zone })}
            onPress={() => form.setValue('timeZone', zone, { shouldDirty: true, shouldValidate: true })}
          />
        </Row>
      )}
      <FormText
        control={control}
        name="nextNumber"
        label={t('details.nextNumber')}
        hint={t('details.nextNumberHint')}
        inputMode="numeric"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <SubmitButton control={control} label={t('common:save')} onPress={submit} />
    </>
  );
}

export function DetailsScreen(): ReactElement {
  const path = `/organizations/${useMe().orgId}`;
  const query = useQuery({ queryKey: [path], queryFn: async () => (await api.get<Organization>(path)).data });
  return (
    <AdminPage page="details">
      <Loaded query={query}>{(organization) => <DetailsForm organization={organization} />}</Loaded>
    </AdminPage>
  );
}
