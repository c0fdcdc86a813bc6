import { actionRefusal } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '@/components/ui';
import { useDocument } from '@/hooks/use-document';
import { documentsIn } from '@/lib/sync/cache';
import { useCache } from '@/stores/cache-store';
import { useMe } from '@/stores/session-store';

interface DocumentFieldProps {
  value: string | null | undefined;
  error: string | undefined;
  onChange(documentId: string | null): void;
}

/** The documents that this user holds, and so may link. */
export function DocumentField({ value, error, onChange }: DocumentFieldProps): ReactElement {
  const { t } = useTranslation('tasks');
  const me = useMe();
  const entries = useCache((cache) => cache.entries);
  // The one that the form was opened from may be a search result that is not on the device.
  const chosen = useDocument(value ?? '').bundle?.document;
  const others = documentsIn(entries).filter(
    (document) => document.id !== value && actionRefusal('assignTask', document, me) === null,
  );
  const options = (chosen ? [chosen, ...others] : others).map(({ id, title, refNo }) => ({
    value: id,
    label: title,
    description: refNo,
  }));
  return (
    <Select
      label={t('field.document')}
      hint={t('assign.documentHint')}
      optional
      error={error}
      options={[{ value: '', label: t('assign.noDocument') }, ...options]}
      value={value ?? ''}
      onChange={(id) => onChange(id || null)}
    />
  );
}
