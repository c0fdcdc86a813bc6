import {
  earliest,
  isClosed,
  isDocumentOverdue,
  milestonesOf,
  type DocumentBundle,
  type DocumentView,
} from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dueBadge, stateLooks } from '@/components/documents/badges';
import { Badge, Card, Column, Icon, Row, Text } from '@/components/ui';
import { radius, size, space } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { formatDate, formatDateTime, formatDuration } from '@/lib/format/dates';
import type { Clock } from '@/lib/timeline/wording';
import { useMe } from '@/stores/session-store';
import { holderIcons, HolderList, holderName } from './holder-list';
import { ProgressBadge } from './receipts';
import { Stepper } from './stepper';

const DAY = 86_400_000;

function Deadline({ document }: { document: DocumentView }): ReactElement | null {
  const { t } = useTranslation('timeline');
  const today = useToday();
  const { dueOn, state } = document;
  if (!dueOn || isClosed(state)) return null;
  const left = (Date.parse(dueOn) - Date.parse(today)) / DAY;
  const overdue = isDocumentOverdue(document, today);
  return (
    <Row wrap>
      {overdue ? (
        <Badge label={t('now.late', { count: -left })} tone="danger" icon="error-outline" />
      ) : (
        <Badge {...dueBadge(dueOn, false, today)} />
      )}
      {(overdue || left > 1) && (
        <Text variant="small" color="textMuted">
          {overdue ? t('now.wasDue', { date: formatDate(dueOn) }) : t('now.left', { count: left })}
        </Text>
      )}
    </Row>
  );
}

/** The answer that most people came for: who has it, since when, and whether it is late. */
export function Whereabouts({
  bundle: { document, steps },
  clock,
}: {
  bundle: DocumentBundle;
  clock: Clock;
}): ReactElement {
  const { t } = useTranslation(['timeline', 'documents']);
  const styles = useStyles();
  const { colors } = useTheme();
  const me = useMe();
  const late = isDocumentOverdue(document, useToday());
  const { holders, state } = document;
  const lone = holders.length === 1 ? holders[0] : undefined;
  const closed = isClosed(state);
  const tone = stateLooks[state].tone;
  const ground = late ? 'danger' : tone;

  const crowd = holders.every((holder) => holder.progress) ? 'now.partners' : 'now.holders';
  const since = earliest(holders.map((holder) => holder.since)) ?? document.movedAt;
  const stages = milestonesOf(state, steps).map((stage) => ({
    ...stage,
    label:
      stage.state === 'draft' && document.orgId !== me.orgId
        ? t('now.arrived')
        : t(`documents:state.${stage.state}`),
  }));
  const stage = stages.filter(({ reached }) => reached).length;

  return (
    <Card role="region" aria-label={t('now.label')} style={styles.card}>
      <Row gap="md" align="flex-start" style={[styles.top, { backgroundColor: colors[`${ground}Soft`] }]}>
        <View style={[styles.emblem, { backgroundColor: colors[ground] }]}>
          <Icon name={lone ? holderIcons[lone.type] : 'call-split'} size={size.iconLarge} color="surface" />
        </View>
        <Column fill gap="xxs">
          <Text variant="label" color={ground}>
            {t(closed ? 'now.closedWith' : 'now.with')}
          </Text>
          <Text variant="headline" heading={2}>
            {lone ? holderName(lone, me) : t(crowd, { count: holders.length })}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('now.since', { time: formatDateTime(since, clock.zone) })}
            {!closed && ` · ${formatDuration(clock.now - Date.parse(since)).replaceAll(' ', '\u00A0')}`}
          </Text>
          {lone?.progress && (
            <Row style={styles.receipt}>
              <View style={styles.ring}>
                <ProgressBadge progress={lone.progress} />
              </View>
            </Row>
          )}
        </Column>
      </Row>
      <Column gap="lg" style={styles.rest}>
        <Stepper
          stages={stages}
          tone={tone}
          label={t('now.stage', { stage, count: stages.length, name: t(`documents:state.${state}`) })}
        />
        {!lone && <HolderList document={document} />}
        {((document.dueOn && !closed) || document.needsReassignment) && (
          <Row wrap justify="space-between">
            <Deadline document={document} />
            {document.needsReassignment && (
              <Badge label={t('documents:needsReassignment')} tone="warning" icon="person-off" />
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  receipt: { paddingTop: space.xs },
  ring: { borderRadius: radius.pill, borderWidth: size.stroke, borderColor: colors.surface },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  top: { padding: space.lg },
  rest: { padding: space.lg },
  emblem: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
