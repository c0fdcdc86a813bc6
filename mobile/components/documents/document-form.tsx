import {
  directions,
  docTypes,
  documentInput,
  priorities,
  withDateCheck,
  type DocumentInput,
} from '@docflow/domain';
import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import {
  Banner,
  Button,
  Column,
  FormChips,
  FormDate,
  FormError,
  FormText,
  Screen,
  SubmitButton,
} from '@/components/ui';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import { discardKeptFiles } from '@/lib/files/uploads';
import { confirm } from '@/stores/confirm-store';

export type DocumentValues = z.input<typeof documentInput>;

interface DocumentFormProps {
  /** Names what is kept of this form across a restart. */
  formKey: string;
  title: string;
  subtitle?: string;
  back: Href;
  submitLabel: string;
  initial: DocumentValues;
  save(values: DocumentInput): Promise<void>;
  /** Below the title: the files of a new document. */
  children?: ReactNode;
}

export function DocumentForm({
  formKey,
  submitLabel,
  initial,
  save,
  children,
  ...header
}: DocumentFormProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const today = useToday();
  const form = useSchemaForm(
    withDateCheck(documentInput, { field: 'deadline', today, saved: initial.deadline }),
    initial,
  );
  const { control } = form;
  const draft = useFormDraft(formKey, form);
  const submit = useSubmit(form, async (values) => {
    await save(values);
    await draft.discard();
  });

  const startOver = async (): Promise<void> => {
    const question = { title: t('common:discard.title'), confirmLabel: t('common:discard.confirm') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    form.reset(initial);
    await Promise.all([draft.discard(), discardKeptFiles(formKey)]);
  };

  const footer = (
    <Column gap="sm" style={styles.footer}>
      <FormError control={control} />
      <SubmitButton control={control} label={submitLabel} onPress={submit} />
    </Column>
  );
  return (
    <Screen {...header} footer={footer}>
      {draft.restored && (
        <Banner tone="accent" icon="history" message={t('form.restored')}>
          <Button
            label={t('form.startOver')}
            variant="outline"
            compact
            style={styles.startOver}
            onPress={() => void startOver()}
          />
        </Banner>
      )}
      <FormText control={control} name="title" label={t('field.title')} onSubmitEditing={submit} />
      {children}
      <FormChips
        control={control}
        name="direction"
        label={t('field.direction')}
        options={directions.map((value) => ({ value, label: t(`direction.${value}`) }))}
      />
      <FormChips
        control={control}
        name="docType"
        label={t('field.docType')}
        options={docTypes.map((value) => ({ value, label: t(`docType.${value}`) }))}
      />
      <FormChips
        control={control}
        name="priority"
        label={t('field.priority')}
        options={priorities.map((value) => ({ value, label: t(`common:priority.${value}`) }))}
      />
      <FormDate control={control} name="deadline" label={t('field.deadline')} min={today} optional />
      <FormText
        control={control}
        name="correspondent"
        label={t('field.correspondent')}
        hint={t('form.correspondentHint')}
        optional
      />
      <FormText
        control={control}
        name="senderRef"
        label={t('field.senderRef')}
        hint={t('form.senderRefHint')}
        autoCorrect={false}
        optional
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { width: '100%' }, startOver: { alignSelf: 'flex-start' } });
