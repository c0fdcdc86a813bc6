import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useUnsentFiles } from '@/hooks/use-unsent-files';

/** Warns before a document moves on without a file that was picked for it. */
export function UnsentFilesNotice({ subjectId }: { subjectId: string }): ReactElement | null {
  const { t } = useTranslation('files');
  const files = useUnsentFiles(subjectId);
  if (files.length === 0) return null;
  const names = files.map(({ fileName }) => fileName).join(', ');
  return (
    <Banner tone="warning" icon="cloud-upload" message={t('upload.notice', { count: files.length, names })} />
  );
}
