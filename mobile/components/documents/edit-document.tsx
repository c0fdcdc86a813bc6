import type { DocumentInput, DocumentView } from '@docflow/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/lib/api/client';
import { toast } from '@/stores/toast-store';
import { DocumentForm } from './document-form';

export function EditDocument({ document }: { document: DocumentView }): ReactElement {
  const { t } = useTranslation('documents');
  const { id, revision, title, direction, docType, priority, senderRef, correspondent, deadline } = document;
  const [initial] = useState<DocumentInput>({
    title,
    direction,
    docType,
    priority,
    senderRef,
    correspondent,
    deadline,
  });

  // Only what was changed here is sent, so that a colleague's edit of another field stands.
  const save = async (values: DocumentInput): Promise<void> => {
    const changed = Object.entries(values).filter(
      ([name, value]) => value !== initial[name as keyof DocumentInput],
    );
    if (changed.length > 0) await api.patch(`/documents/${id}`, { ...Object.fromEntries(changed), revision });
    toast.success(t('form.saved'));
    router.dismissTo(`/documents/${id}`);
  };

  return (
    <DocumentForm
      formKey={`edit-${id}`}
      title={t('form.edit')}
      subtitle={document.refNo}
      back={`/documents/${id}`}
      submitLabel={t('form.saveChanges')}
      initial={initial}
      save={save}
    />
  );
}
