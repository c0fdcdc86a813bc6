import type { TaskRow } from '@docflow/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxRow } from '@/components/inbox/inbox-row';
import { useReader } from '@/components/inbox/use-reader';
import { CutOffNote } from '@/components/sync/cut-off-note';
import { Button, Column, Divider, Loader, Section, Text } from '@/components/ui';
import { useInboxList } from '@/hooks/use-inbox-list';
import { usePagedList } from '@/hooks/use-paged-list';
import { useWholeList } from '@/hooks/use-whole-list';
import { errorText } from '@/lib/api/error-text';
import { isOffline } from '@/lib/api/errors';

/** The unfinished tasks that the user oversees, those that need reassignment first. */
export function OverseenTasks(): ReactElement {
  const { t } = useTranslation(['dashboard', 'tasks', 'common']);
  const { items, error, hasMore, loadingMore, loadMore } = usePagedList<TaskRow>('/tasks');
  const deserted = useWholeList<TaskRow>('/tasks?needsReassignment=true').data ?? [];
  const onDevice = useInboxList('tasks', {}).rows;
  const reader = useReader();
  const offline = isOffline(error);
  const known = items ?? (offline ? onDevice : []);
  const tasks = [...deserted, ...known.filter(({ id }) => !deserted.some((task) => task.id === id))];
  const note = error ? !offline && errorText(error) : items?.length === 0 && t('tasks.empty');
  const assign = (
    <Button
      label={t('tasks:assign.title')}
      icon="add"
      variant="outline"
      compact
      onPress={() => router.push('/tasks/new', { withAnchor: true })}
    />
  );
  return (
    <Section title={t('tasks.title')} action={assign}>
      {!items && !error && <Loader inline />}
      {tasks.length > 0 && (
        <Column>
          <Divider />
          {tasks.map((task) => (
            <InboxRow key={task.id} row={task} reader={reader} />
          ))}
        </Column>
      )}
      {offline && <CutOffNote hasServerRows={!!items} />}
      {note && <Text color="textMuted">{note}</Text>}
      {hasMore && (
        <Button label={t('common:showMore')} variant="ghost" loading={loadingMore} onPress={loadMore} />
      )}
    </Section>
  );
}
