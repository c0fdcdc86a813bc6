import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Field, RowGroup } from '@/components/ui';
import { useUnsentFiles } from '@/hooks/use-unsent-files';
import type { UnsentFile } from '@/lib/files/unsent';
import { AddFiles } from './add-files';
import { UnsentRow } from './unsent-row';
import { Viewer } from './viewer';

/** Picks and scans files for a form whose record does not exist yet. `uploadKeptFiles` sends them. */
export function FilesField({ formKey }: { formKey: string }): ReactElement {
  const { t } = useTranslation('files');
  const files = useUnsentFiles(formKey);
  const [open, setOpen] = useState<UnsentFile>();
  return (
    <Field label={t('title')} optional>
      <Column gap="sm">
        {files.length > 0 && (
          <RowGroup>
            {files.map((file) => (
              <UnsentRow key={file.id} file={file} onOpen={() => setOpen(file)} />
            ))}
          </RowGroup>
        )}
        <AddFiles target={{ type: 'form', id: formKey }} attached={0} />
      </Column>
      {open && <Viewer file={open} onClose={() => setOpen(undefined)} />}
    </Field>
  );
}
