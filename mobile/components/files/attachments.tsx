import type { Attachment } from '@docflow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section, Text } from '@/components/ui';
import { useUnsentFiles } from '@/hooks/use-unsent-files';
import type { Subject } from '@/lib/sync/actions';
import { AddFiles } from './add-files';
import { AttachmentRow } from './attachment-row';
import { UnsentRow } from './unsent-row';
import { Viewer } from './viewer';

interface AttachmentsProps {
  subject: Subject;
  attachments: Attachment[];
  canAdd: boolean;
}

/** The files of a document or a task, and those on their way to it. */
export function Attachments({ subject, attachments, canAdd }: AttachmentsProps): ReactElement {
  const { t } = useTranslation('files');
  const unsent = useUnsentFiles(subject.id);
  const [openId, setOpenId] = useState<string>();
  const open = attachments.find(({ id }) => id === openId);
  const empty = attachments.length + unsent.length === 0;
  return (
    <Section title={t('title')}>
      {empty ? (
        <Text color="textMuted">{t('none')}</Text>
      ) : (
        <RowGroup>
          {attachments.map((attachment) => (
            <AttachmentRow
              key={attachment.id}
              attachment={attachment}
              onOpen={() => setOpenId(attachment.id)}
            />
          ))}
          {unsent.map((file) => (
            <UnsentRow key={file.id} file={file} />
          ))}
        </RowGroup>
      )}
      {canAdd && <AddFiles key={subject.id} target={subject} attached={attachments.length} />}
      {open && <Viewer file={open} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}
