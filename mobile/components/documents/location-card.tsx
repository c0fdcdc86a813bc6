import { earliest, type DocumentView } from '@docflow/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconDisc, Row, Text } from '@/components/ui';
import { useTimeZone } from '@/hooks/use-today';
import { whereItIs } from '@/lib/documents/people';
import { formatDateTime } from '@/lib/format/dates';
import { useMe } from '@/stores/session-store';
import { stateLooks } from './badges';

export function LocationCard({ document }: { document: DocumentView }): ReactElement {
  const { t } = useTranslation('documents');
  const me = useMe();
  const zone = useTimeZone();
  const since = earliest(document.holders.map((holder) => holder.since)) ?? document.movedAt;
  return (
    <Card>
      <Row gap="md">
        <IconDisc {...stateLooks[document.state]} />
        <Column fill gap="xxs">
          <Text weight="semibold">{whereItIs(document, me)}</Text>
          <Text variant="small" color="textMuted">
            {document.state === 'draft'
              ? t('detail.notRouted')
              : t('detail.since', { time: formatDateTime(since, zone) })}
          </Text>
        </Column>
        {document.access !== 'task' && (
          <Button
            label={t('detail.track')}
            variant="outline"
            icon="route"
            compact
            onPress={() => router.push(`/documents/${document.id}/timeline`)}
          />
        )}
      </Row>
    </Card>
  );
}
