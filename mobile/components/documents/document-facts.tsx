import type { DocumentView } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Section, Text } from '@/components/ui';
import { size, space } from '@/constants/theme';
import { useTimeZone } from '@/hooks/use-today';
import { factsOf } from '@/lib/documents/facts';
import { useMe } from '@/stores/session-store';

export function DocumentFacts({ document }: { document: DocumentView }): ReactElement {
  const { t } = useTranslation('documents');
  const facts = factsOf(document, useMe().orgId, useTimeZone());
  return (
    <Section title={t('detail.details')}>
      <Card style={styles.grid}>
        {facts.map(({ label, value }) => (
          <Column key={label} gap="xxs" style={styles.fact}>
            <Text variant="caption" color="textMuted">
              {label}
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
