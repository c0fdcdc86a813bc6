import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { Divider, EmptyState, Loader, Screen } from '@/components/ui';
import { space } from '@/constants/theme';
import { useNotifications } from '@/hooks/use-notifications';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { syncNow, useSync } from '@/stores/sync-store';
import { NotificationRow } from './notification-row';

/** The server stops counting just past this. */
const MOST_COUNTED = 99;

export function NotificationList(): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const { items, unread, loadingMore, loadMore } = useNotifications();
  const awaited = useSync(({ online, failing, lastSyncAt }) => online && !failing && lastSyncAt === null);
  const refreshControl = usePullToRefresh(syncNow);
  const count =
    unread > MOST_COUNTED ? t('unreadMany', { count: MOST_COUNTED }) : t('unreadCount', { count: unread });
  return (
    <Screen title={t('common:navigation.notifications')} subtitle={unread ? count : undefined} scroll={false}>
      <OfflineBanner style={styles.banner} />
      <FlatList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        onEndReached={loadMore}
        ListFooterComponent={loadingMore ? <Loader inline /> : null}
        ListEmptyComponent={
          awaited ? (
            <Loader />
          ) : (
            <EmptyState icon="notifications-none" title={t('empty.title')} message={t('empty.message')} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginBottom: space.sm },
  content: { flexGrow: 1 },
});
