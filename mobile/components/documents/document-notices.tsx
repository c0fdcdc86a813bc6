import type { DocumentBundle, StepView } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingMark } from '@/components/sync/pending-mark';
import { useActionName } from '@/components/sync/use-action-name';
import { Banner, Card, Column, Row, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { waitingOn } from '@/hooks/use-queue';
import { useTimeZone } from '@/hooks/use-today';
import { noticesOf, type Notice } from '@/lib/documents/notices';
import { nameFor } from '@/lib/documents/people';
import { formatDateTime } from '@/lib/format/dates';
import type { QueuedAction } from '@/lib/sync/actions';
import { useQueue } from '@/stores/queue-store';
import { useMe } from '@/stores/session-store';

const looks: Record<Notice['kind'], { tone: Tone; icon: IconName }> = {
  returned: { tone: 'warning', icon: 'undo' },
  sentBack: { tone: 'warning', icon: 'undo' },
  approved: { tone: 'success', icon: 'verified' },
  instruction: { tone: 'accent', icon: 'format-quote' },
};

function QueuedStep({ action }: { action: QueuedAction }): ReactElement {
  const actionName = useActionName();
  return (
    <Card>
      <Row justify="space-between">
        <Text weight="semibold">{actionName(action.kind)}</Text>
        <PendingMark action={action} />
      </Row>
      {!!action.text && <Text color="textSecondary">{action.text}</Text>}
    </Card>
  );
}

export function DocumentNotices({ bundle }: { bundle: DocumentBundle }): ReactElement | null {
  const { t } = useTranslation('documents');
  const me = useMe();
  const zone = useTimeZone();
  const { id, access, state, needsReassignment } = bundle.document;
  const queued = useQueue((actions) => waitingOn(actions, id).filter(({ kind }) => kind !== 'comment'));
  const author = ({ fromUserId, fromName, fromOrgName, handOff }: StepView): string =>
    handOff === 'received' ? `${fromName}, ${fromOrgName}` : nameFor(me, fromUserId ?? undefined, fromName);
  const fallback = ({ kind, step }: Notice): string =>
    kind === 'approved' ? formatDateTime(step.at, zone) : t('notice.noReason');

  const notices = [
    ...queued.map((action) => <QueuedStep key={action.key} action={action} />),
    needsReassignment && access === 'holder' && (
      <Banner key="stranded" tone="warning" icon="person-off" message={t('notice.stranded')} />
    ),
    ...noticesOf(bundle, me).map((notice) => (
      <Banner
        key={notice.kind}
        {...looks[notice.kind]}
        title={t(`notice.${notice.kind}`, { name: author(notice.step) })}
        message={notice.step.note ?? fallback(notice)}
      />
    )),
    (access === 'copy' || access === 'task') && (
      <Banner key="access" tone="neutral" message={t(`notice.${access}`)} />
    ),
    state === 'archived' && (
      <Banner key="archived" tone="neutral" icon="lock-outline" message={t('notice.archived')} />
    ),
  ].filter(Boolean);
  return notices.length > 0 ? <Column gap="sm">{notices}</Column> : null;
}
