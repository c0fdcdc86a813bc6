import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Column, Text } from '@/components/ui';
import type { UnsentFile } from '@/lib/files/unsent';
import { discardUnsent, upload, useUploads } from '@/lib/files/uploads';
import { FileRow } from './file-row';
import { ProgressBar } from './progress-bar';

function UploadStatus({ file }: { file: UnsentFile }): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const state = useUploads((uploads) => uploads[file.id]);
  const name = file.fileName;
  if (state?.stage === 'sending') {
    const percent = Math.round((state.fraction ?? 0) * 100);
    return (
      <Column gap="xs">
        <Text variant="caption" color="textMuted">
          {state.fraction === null ? t('upload.waiting') : t('upload.progress', { percent })}
        </Text>
        <ProgressBar percent={percent} label={t('upload.label', { name })} />
      </Column>
    );
  }
  return (
    <Column gap="xs" align="flex-start">
      <Badge tone="danger" icon="error-outline" label={t('upload.failed')} />
      {state && (
        <Text role="alert" variant="small" color="danger">
          {state.reason}
        </Text>
      )}
      {state?.retriable !== false && (
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label={t('common:retry')}
          aria-label={t('upload.retry', { name })}
          onPress={() => void upload(file)}
        />
      )}
    </Column>
  );
}

export function UnsentRow({ file, onOpen }: { file: UnsentFile; onOpen?(): void }): ReactElement {
  const { t } = useTranslation('files');
  const removal = { warning: t('remove.unsent', { name: file.fileName }), run: () => discardUnsent(file) };
  return (
    <FileRow file={file} onOpen={onOpen} removal={removal}>
      {file.target.type !== 'form' && <UploadStatus file={file} />}
    </FileRow>
  );
}
