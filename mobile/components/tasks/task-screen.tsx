import { offeredTaskActions } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentThread } from '@/components/comments/comment-thread';
import { Attachments } from '@/components/files/attachments';
import { usePaneHeader } from '@/components/navigation/split-view';
import { NotSentList } from '@/components/sync/not-sent-list';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { PendingMark } from '@/components/sync/pending-mark';
import { Badges, Banner, Column, EmptyState, ErrorState, Loader, Row, Screen, Text } from '@/components/ui';
import { useLayout } from '@/hooks/use-layout';
import { useMarkTaskOpened, useTask } from '@/hooks/use-task';
import { useToday } from '@/hooks/use-today';
import { useMe } from '@/stores/session-store';
import { syncNow, useSync } from '@/stores/sync-store';
import { taskBadges } from './badges';
import { ManagerButtons, ProgressButtons } from './task-buttons';
import { LinkedDocument, TaskFacts } from './task-facts';

export function TaskScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const me = useMe();
  const today = useToday();
  const { wide } = useLayout();
  const online = useSync((sync) => sync.online);
  const header = { ...usePaneHeader('/inbox'), title: t('task') };
  const { status, bundle, preview, retry } = useTask(id);
  useMarkTaskOpened(bundle?.task);

  if (!bundle || !preview) {
    return (
      <Screen {...header}>
        <NotSentList subjectId={id} />
        {status === 'loading' && <Loader />}
        {status === 'gone' && (
          <EmptyState
            icon="search-off"
            tone="neutral"
            title={t('detail.gone')}
            message={t('detail.goneMessage')}
          />
        )}
        {status === 'notOnDevice' && (
          <ErrorState
            title={t('detail.notOnDevice')}
            message={t('detail.notOnDeviceMessage')}
            onRetry={retry}
          />
        )}
      </Screen>
    );
  }

  const { task } = bundle;
  const subject = { type: 'task', id } as const;
  const offered = offeredTaskActions(preview, me);
  return (
    <Screen
      {...header}
      onRefresh={syncNow}
      footer={offered.includes('done') && <ProgressButtons task={task} offered={offered} />}
    >
      {!wide && <OfflineBanner />}
      <NotSentList subjectId={id} />
      <Column gap="sm" role="region" aria-label={t('task')}>
        <Text variant="headline" heading={2} selectable>
          {task.title}
        </Text>
        <Row wrap gap="xs">
          <Badges of={taskBadges(task, today)} />
          <PendingMark subjectId={id} />
        </Row>
        {!!task.description && (
          <Text color="textSecondary" selectable>
            {task.description}
          </Text>
        )}
      </Column>
      {!online && preview.state !== task.state && (
        <Banner
          tone="warning"
          icon="schedule"
          message={t('detail.waiting', { state: t(`state.${preview.state}`) })}
        />
      )}
      {task.needsReassignment && (
        <Banner tone="warning" message={t('detail.inactive', { name: task.assigneeName })} />
      )}
      <TaskFacts task={task} />
      <ManagerButtons task={task} offered={offered} />
      {task.documentId && <LinkedDocument id={task.documentId} />}
      <Attachments subject={subject} attachments={task.attachments} canAdd={offered.includes('attach')} />
      <CommentThread
        subject={subject}
        bundle={bundle}
        canComment={offered.includes('comment')}
        title={t('detail.notes')}
      />
    </Screen>
  );
}
