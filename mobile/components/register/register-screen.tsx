import { dateIn, type RegisterLine } from '@docflow/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  ErrorState,
  FilterChip,
  Loader,
  Row,
  Screen,
  SearchField,
} from '@/components/ui';
import { size, space } from '@/constants/theme';
import { useAttempt } from '@/hooks/use-attempt';
import { useLayout } from '@/hooks/use-layout';
import { usePagedList } from '@/hooks/use-paged-list';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useSettled } from '@/hooks/use-settled';
import { useToday } from '@/hooks/use-today';
import { api } from '@/lib/api/client';
import { errorText } from '@/lib/api/error-text';
import { saveFile } from '@/lib/files/save-file';
import { queryClient } from '@/lib/query-client';
import { useSession } from '@/stores/session-store';
import { PhoneLine, TableHead, TableLine } from './register-line';

const PATH = '/register';
// Years of lines take longer to arrive than any other answer.
const EXPORT_TIMEOUT_MS = 300_000;
const directions = ['incoming', 'outgoing'] as const;

interface Filters {
  q?: string;
  year?: string;
  direction?: RegisterLine['direction'];
}

/** As bytes, since decoding would drop the byte order mark that tells Excel the encoding. */
async function exportLines(filters: Filters, code: string | undefined): Promise<void> {
  const { data } = await api.get<ArrayBuffer>(PATH, {
    params: { ...filters, format: 'csv' },
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
  });
  const name = ['register', code, filters.year, filters.direction].filter(Boolean).join('-');
  await saveFile({ fileName: `${name}.csv`, mimeType: 'text/csv', data: new Uint8Array(data) });
}

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation(['timeline', 'documents', 'common']);
  const { wide, width } = useLayout();
  const organization = useSession((session) => session.organization);
  const thisYear = Number(useToday().slice(0, 4));
  const [filters, setFilters] = useState<Filters>({});
  const q = useSettled(filters.q);
  const { items, error, loadingMore, loadMore, refresh } = usePagedList<RegisterLine>(PATH, {
    ...filters,
    q,
  });
  const refreshControl = usePullToRefresh(refresh);
  const [exporting, attempt] = useAttempt();
  useFocusEffect(
    useCallback(() => void queryClient.invalidateQueries({ queryKey: [PATH] }, { cancelRefetch: false }), []),
  );

  const founded = organization && dateIn(organization.timeZone, new Date(organization.createdAt));
  const firstYear = Math.min(thisYear, Number(founded?.slice(0, 4) ?? thisYear));
  const years = Array.from({ length: thisYear - firstYear + 1 }, (_, back) => String(thisYear - back));
  const full = width >= size.page;
  const empty = Object.values(filters).some(Boolean) ? (
    <EmptyState icon="search-off" tone="neutral" title={t('common:noMatches')}>
      <Button label={t('documents:inbox.empty.clear')} variant="outline" onPress={() => setFilters({})} />
    </EmptyState>
  ) : (
    <EmptyState icon="menu-book" title={t('register.empty')} message={t('register.emptyMessage')} />
  );

  return (
    <Screen
      title={t('register.title')}
      width="page"
      scroll={false}
      actions={
        <Button
          label={t('register.export')}
          icon="file-download"
          variant="outline"
          compact
          loading={exporting !== null}
          onPress={() => attempt('export', () => exportLines(filters, organization?.code))}
        />
      }
    >
      <Column gap="sm" style={styles.filters}>
        <Row wrap>
          <View style={styles.search}>
            <SearchField
              label={t('register.search')}
              value={filters.q ?? ''}
              onChangeText={(text) => setFilters({ ...filters, q: text || undefined })}
            />
          </View>
          <FilterChip
            label={t('register.year')}
            options={years.map((value) => ({ value, label: value }))}
            value={filters.year}
            onChange={(year) => setFilters({ ...filters, year })}
          />
          <FilterChip
            label={t('documents:field.direction')}
            options={directions.map((value) => ({ value, label: t(`documents:direction.${value}`) }))}
            value={filters.direction}
            onChange={(direction) => setFilters({ ...filters, direction })}
          />
        </Row>
        {error && items && (
          <Banner tone="warning" icon="cloud-off" message={errorText(error)} onPress={() => void refresh()} />
        )}
      </Column>
      {!items &&
        (error ? <ErrorState message={errorText(error)} onRetry={() => void refresh()} /> : <Loader />)}
      {items?.length === 0 && empty}
      {!!items?.length && (
        <View {...(wide && { role: 'table', 'aria-label': t('register.title') })} style={styles.lines}>
          {wide && <TableHead full={full} />}
          <FlatList
            {...(wide && { role: 'rowgroup' })}
            tabIndex={0}
            data={items}
            keyExtractor={(line) => line.id}
            renderItem={({ item }) =>
              wide ? <TableLine line={item} full={full} /> : <PhoneLine line={item} />
            }
            initialNumToRender={12}
            maxToRenderPerBatch={4}
            onEndReached={loadMore}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
          />
        </View>
      )}
      {loadingMore && <Loader inline />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: size.listPaneMin },
  lines: { flex: 1 },
});
