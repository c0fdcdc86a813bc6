import { limits, type Direction, type DocumentInput, type DocumentView, type Role } from '@docflow/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilesField } from '@/components/files/files-field';
import { api } from '@/lib/api/client';
import { uploadKeptFiles } from '@/lib/files/uploads';
import { useMe } from '@/stores/session-store';
import { DocumentForm, type DocumentValues } from './document-form';

const usualDirection: Partial<Record<Role, Direction>> = { clerk: 'incoming', manager: 'internal' };

const blank: DocumentValues = {
  title: '',
  direction: 'outgoing',
  docType: 'letter',
  priority: 'normal',
  senderRef: '',
  correspondent: '',
  deadline: '',
};

export function NewDocument({ answers }: { answers?: DocumentView }): ReactElement {
  const { t } = useTranslation('documents');
  const { role } = useMe();
  const formKey = answers ? `reply-${answers.id}` : 'new-document';
  const initial = answers
    ? { ...blank, title: [...t('form.replyTitle', { title: answers.title })].slice(0, limits.title).join('') }
    : { ...blank, direction: (role && usualDirection[role]) ?? blank.direction };

  const save = async (values: DocumentInput): Promise<void> => {
    const { data: draft } = await api.post<DocumentView>('/documents', { ...values, replyToId: answers?.id });
    await uploadKeptFiles(formKey, { type: 'document', id: draft.id });
    router.replace(`/documents/${draft.id}`);
  };

  return (
    <DocumentForm
      key={formKey}
      formKey={formKey}
      title={t(answers ? 'form.reply' : 'form.new')}
      subtitle={answers && t('form.answering', { refNo: answers.refNo })}
      back="/inbox"
      submitLabel={t('form.saveDraft')}
      initial={initial}
      save={save}
    >
      <FilesField formKey={formKey} />
    </DocumentForm>
  );
}
