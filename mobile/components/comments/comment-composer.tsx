import { commentInput } from '@docflow/domain';
import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, FormError, FormText } from '@/components/ui';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import type { Subject } from '@/lib/sync/actions';
import { enqueueComment } from '@/lib/sync/enqueue';

const schema = commentInput.pick({ text: true });

export interface Composer {
  focus(): void;
}

export function CommentComposer({ subject, ref }: { subject: Subject; ref?: Ref<Composer> }): ReactElement {
  const { t } = useTranslation('documents');
  const form = useSchemaForm(schema, { text: '' });
  const draft = useFormDraft(`comment:${subject.id}`, form);
  const submit = useSubmit(form, async ({ text }) => {
    await enqueueComment(subject, text);
    form.reset();
    await draft.discard();
  });
  useImperativeHandle(ref, () => ({ focus: () => form.setFocus('text') }));
  return (
    <Column gap="sm">
      <FormText control={form.control} name="text" label={t('comments.label')} multiline />
      <FormError control={form.control} />
      {/* No spinner: the device stores a comment sooner than it could draw one. */}
      <Button
        label={t('comments.send')}
        variant="secondary"
        icon="send"
        compact
        style={styles.send}
        onPress={submit}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ send: { alignSelf: 'flex-end' } });
