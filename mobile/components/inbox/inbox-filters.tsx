import { documentStates, priorities, taskStates } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, FilterChip, Row, SearchField, ToggleChip } from '@/components/ui';
import { space } from '@/constants/theme';
import { prepareSearch } from '@/lib/documents/ordered';
import { device } from '@/lib/sync/device';
import { setFilters, useInboxView } from '@/stores/inbox-store';

// After the focus has been drawn, and while the finger is on its way to the first key.
const prepareSoon = (): void => void setTimeout(() => prepareSearch(device.cache.getState().entries), 50);

export function InboxFilterBar(): ReactElement {
  const { t } = useTranslation(['documents', 'tasks', 'common']);
  const tasks = useInboxView((view) => view.tab === 'tasks');
  const filters = useInboxView((view) => view.filters);
  const states = tasks
    ? taskStates.map((value) => ({ value, label: t(`tasks:state.${value}`) }))
    : documentStates.map((value) => ({ value, label: t(`state.${value}`) }));
  return (
    <Column gap="xs" style={styles.bar}>
      <SearchField
        label={t('inbox.search')}
        value={filters.q ?? ''}
        onFocus={prepareSoon}
        onChangeText={(q) => setFilters({ q })}
      />
      <Row wrap style={styles.chips}>
        <FilterChip
          label={t('inbox.filter.state')}
          options={states}
          value={filters.state}
          onChange={(state) => setFilters({ state })}
        />
        <FilterChip
          label={t('inbox.filter.priority')}
          options={priorities.map((value) => ({ value, label: t(`common:priority.${value}`) }))}
          value={filters.priority}
          onChange={(priority) => setFilters({ priority })}
        />
        <ToggleChip
          label={t('inbox.filter.overdue')}
          checked={filters.overdue ?? false}
          onChange={(overdue) => setFilters({ overdue })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  chips: { rowGap: 0 },
});
