import type { TaskRow } from '@docflow/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, ListRow, Row, RowGroup, Text } from '@/components/ui';
import { useDocument } from '@/hooks/use-document';
import { useTimeZone } from '@/hooks/use-today';
import { formatDate, formatDateTime } from '@/lib/format/dates';

export function TaskFacts({ task }: { task: TaskRow }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const zone = useTimeZone();
  const facts = [
    [t('field.assignee'), task.assigneeName],
    [t('field.assigner'), task.assignerName],
    [t('field.dueDate'), formatDate(task.dueDate)],
    [t('field.priority'), t(`common:priority.${task.priority}`)],
    [t('field.createdAt'), formatDateTime(task.createdAt, zone)],
    ...(task.completedAt ? [[t('field.completedAt'), formatDateTime(task.completedAt, zone)]] : []),
  ];
  return (
    <Card>
      <Row wrap gap="md" align="flex-start" role="list">
        {facts.map(([label, value]) => (
          <Column key={label} gap="xxs" role="listitem" accessible style={styles.fact}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text>{value}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

/** Seeing a task does not always mean that one may read its document. */
export function LinkedDocument({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const { status, bundle } = useDocument(id);
  const missing = status === 'gone' ? t('detail.documentClosed') : undefined;
  return (
    <RowGroup>
      <ListRow
        icon="description"
        title={bundle?.document.title ?? t('field.document')}
        subtitle={bundle ? `${t('field.document')} · ${bundle.document.refNo}` : missing}
        onPress={status === 'gone' ? undefined : () => router.push(`/documents/${id}`)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ fact: { width: '46%' } });
