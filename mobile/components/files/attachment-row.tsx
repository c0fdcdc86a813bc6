import type { Attachment } from '@docflow/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Icon, Row, Text } from '@/components/ui';
import { size } from '@/constants/theme';
import { api } from '@/lib/api/client';
import { isCached, useCachedFiles } from '@/lib/files/cached';
import { ignore } from '@/lib/sync/timing';
import { useSync } from '@/stores/sync-store';
import { FileRow } from './file-row';

function OfflineMark({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation('files');
  const online = useSync((status) => status.online);
  const version = useCachedFiles((files) => files.version);
  const [onDevice, setOnDevice] = useState<boolean>();
  useEffect(() => void isCached(id).then(setOnDevice, ignore), [id, version]);
  if (onDevice === undefined || (online && !onDevice)) return null;
  return (
    <Row gap="xs">
      <Icon
        name={onDevice ? 'offline-pin' : 'cloud-off'}
        color={onDevice ? 'success' : 'warning'}
        size={size.iconSmall}
      />
      <Text variant="caption" color="textMuted">
        {t(onDevice ? 'onDevice' : 'notOnDevice')}
      </Text>
    </Row>
  );
}

export function AttachmentRow({
  attachment,
  onOpen,
}: {
  attachment: Attachment;
  onOpen(): void;
}): ReactElement {
  const { t } = useTranslation('files');
  const { id, fileName, removable, afterApproval } = attachment;
  const removal = { warning: fileName, run: () => api.delete(`/attachments/${id}`) };
  return (
    <FileRow file={attachment} onOpen={onOpen} removal={removable ? removal : undefined}>
      {afterApproval && <Badge tone="warning" icon="history" label={t('afterApproval')} />}
      <OfflineMark id={id} />
    </FileRow>
  );
}
