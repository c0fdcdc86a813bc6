import type { DocumentView } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Section, Text } from '@/components/ui';
import { size, space } from '@/constants/theme';
import { formatDate, formatDateTime } from '@/lib/format/dates';
import { useMe } from '@/stores/session-store';

export function DocumentFacts({ document }: { document: DocumentView }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const foreign = useMe().orgId !== document.orgId;
  const facts = [
    ['incomingNo', document.incomingNo],
    ['issuedBy', foreign && document.orgName],
    ['direction', t(`direction.${foreign ? 'incoming' : document.direction}`)],
    ['docType', t(`docType.${document.docType}`)],
    ['priority', t(`common:priority.${document.priority}`)],
    ['deadline', document.deadline && formatDate(document.deadline)],
    ['correspondent', document.correspondent],
    ['senderRef', document.senderRef],
    ['createdAt', formatDateTime(document.createdAt)],
  ] as const;
  return (
    <Section title={t('detail.details')}>
      <Card style={styles.grid}>
        {facts
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <Column key={name} gap="xxs" style={styles.fact}>
              <Text variant="caption" color="textMuted">
                {t(`field.${name}`)}
              </Text>
              <Text selectable>{value}</Text>
            </Column>
          ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  fact: { width: '30%', minWidth: size.fact },
});
