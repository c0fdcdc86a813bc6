import type { Attachment } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CheckboxRow, Column, Divider, Icon, Row, Section, Text, type IconName } from '@/components/ui';
import { listNames } from '@/lib/documents/people';
import type { Chosen } from '@/lib/documents/recipients';
import { fileSummary } from '@/lib/files/describe';

function Line({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} />
      <Column fill>
        <Text variant="small" color="textSecondary">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

interface HandOffPreviewProps {
  partners: Chosen[];
  files: Attachment[];
  leaving: string[];
  onTick(id: string, ticked: boolean): void;
}

export function HandOffPreview({ partners, files, leaving, onTick }: HandOffPreviewProps): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <Section title={t('handOff.title')}>
      <Card>
        <Text weight="semibold">
          {t('handOff.to', { names: listNames(partners.map(({ name }) => name)) })}
        </Text>
        <Line icon="description" text={t('handOff.fields')} />
        <Line icon="person-outline" text={t('handOff.step')} />
        <Line icon="attach-file" text={t('handOff.files', { count: leaving.length })} />
        {files.length > 0 && (
          <Column>
            {files.map((file) => (
              <CheckboxRow
                key={file.id}
                flush
                label={file.fileName}
                description={fileSummary(file)}
                checked={leaving.includes(file.id)}
                onChange={(ticked) => onTick(file.id, ticked)}
              />
            ))}
          </Column>
        )}
        <Divider />
        <Line icon="lock-outline" text={t('handOff.stays')} />
      </Card>
    </Section>
  );
}
