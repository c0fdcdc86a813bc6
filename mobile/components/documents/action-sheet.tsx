import { actionInput, type DocumentView, type StateAction } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormText, Text } from '@/components/ui';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useSchemaForm, useSubmit } from '@/hooks/use-schema-form';
import { returnsTo } from '@/lib/documents/people';
import { enqueueDocumentAction } from '@/lib/sync/enqueue';
import { useMe } from '@/stores/session-store';

const schema = actionInput.pick({ note: true });

export interface StartedAction {
  action: StateAction;
  /** As it stood when the sheet opened, so that a decision never lands on a change made behind the sheet. */
  document: DocumentView;
}

export function ActionSheet({
  action,
  document,
  onClose,
}: StartedAction & { onClose(): void }): ReactElement {
  const { t } = useTranslation('documents');
  const me = useMe();
  const form = useSchemaForm(schema, { note: '' });
  const draft = useFormDraft(`${action}:${document.id}`, form);
  const close = (): void => {
    void draft.discard();
    onClose();
  };
  const submit = useSubmit(form, async ({ note }) => {
    await enqueueDocumentAction(document, action, note);
    close();
  });
  return (
    <FormSheet
      control={form.control}
      title={t(`action.${action}`)}
      subtitle={`${document.refNo} · ${document.title}`}
      submitLabel={t(`action.${action}`)}
      onSubmit={submit}
      onClose={close}
    >
      <Text>{t(`effect.${action}`, { name: returnsTo(document, me) })}</Text>
      <FormText
        control={form.control}
        name="note"
        label={t(action === 'return' ? 'reason' : 'note')}
        optional
        multiline
      />
    </FormSheet>
  );
}
