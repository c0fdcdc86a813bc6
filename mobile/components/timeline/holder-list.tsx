import { isDocumentOverdue, type DocumentView, type Holder, type UserProfile } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { useToday } from '@/hooks/use-today';
import { i18n } from '@/lib/i18n';
import { MOST_LISTED } from '@/lib/timeline/wording';
import { useMe } from '@/stores/session-store';
import { ProgressBadge } from './receipts';

export const holderIcons: Record<Holder['type'], IconName> = {
  user: 'person',
  department: 'groups',
  org: 'account-balance',
};

export function holderName({ id, name }: Holder, me: UserProfile): string {
  if (id === me.orgId) return i18n.t('timeline:now.registry');
  return id === me.id ? i18n.t('timeline:now.you', { name }) : name;
}

const awaitsReceipt = ({ progress }: Holder): boolean => progress === 'delivered' || progress === 'opened';

/** Several holders: a few by name, and a circular's partners as one line. */
export function HolderList({ document: { holders, state } }: { document: DocumentView }): ReactElement {
  const { t } = useTranslation(['timeline', 'common']);
  const me = useMe();
  const today = useToday();
  const partners = holders.filter((holder) => holder.progress);
  const circular = partners.length > MOST_LISTED;
  const named = circular ? holders.filter((holder) => !holder.progress) : holders;
  const done = partners.filter((partner) => !awaitsReceipt(partner)).length;
  return (
    <Column gap="sm">
      {named.slice(0, MOST_LISTED).map((holder) => (
        <Row key={holder.id}>
          <Row style={styles.name}>
            <Icon name={holderIcons[holder.type]} />
            <Text variant="label" style={styles.name}>
              {holderName(holder, me)}
            </Text>
          </Row>
          <Column gap="xs">
            {holder.progress !== 'completed' &&
              isDocumentOverdue({ state, dueOn: holder.deadline }, today) && (
                <Badge label={t('common:overdue')} tone="danger" />
              )}
            {holder.progress && <ProgressBadge progress={holder.progress} />}
          </Column>
        </Row>
      ))}
      {named.length > MOST_LISTED && (
        <Text variant="small" color="textMuted">
          {t('now.others', { count: named.length - MOST_LISTED })}
        </Text>
      )}
      {circular && (
        <Row>
          <Icon name="fact-check" />
          <Text variant="label" style={styles.name}>
            {t('now.acknowledged', { done, count: partners.length })}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
