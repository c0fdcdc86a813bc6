import { documentStates, priorities, taskStates } from '@docflow/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, FilterChip, Row, SearchField, ToggleChip } from '@/components/ui';
import { space } from '@/constants/theme';
import { prepareSearch } from '@/lib/documents/ordered';
import { phrase } from '@/lib/i18n/phrases';
import { device } from '@/lib/sync/device';
import { setFilters, useInboxView } from '@/stores/inbox-store';

/** After the focus has been drawn, and while the finger is on its way to the first key. */
const PREPARE_AFTER_MS = 50;

const prepareSoon = (): void =>
  void setTimeout(() => prepareSearch(device.cache.getState().entries), PREPARE_AFTER_MS);

export function InboxFilterBar(): ReactElement {
  const tasks = useInboxView((view) => view.tab === 'tasks');
  const filters = useInboxView((view) => view.filters);
  const states = tasks
    ? taskStates.map((value) => ({ value, label: phrase(`tasks:state.${value}`) }))
    : documentStates.map((value) => ({ value, label: phrase(`documents:state.${value}`) }));
  return (
    <Column gap="xs" style={styles.bar}>
      <SearchField
        label={phrase('documents:inbox.search')}
        value={filters.q ?? ''}
        onFocus={prepareSoon}
        onChangeText={(q) => setFilters({ q })}
      />
      <Row wrap style={styles.chips}>
        <FilterChip
          label={phrase('documents:inbox.filter.state')}
          options={states}
          value={filters.state}
          onChange={(state) => setFilters({ state })}
        />
        <FilterChip
          label={phrase('documents:inbox.filter.priority')}
          options={priorities.map((value) => ({ value, label: phrase(`priority.${value}`) }))}
          value={filters.priority}
          onChange={(priority) => setFilters({ priority })}
        />
        <ToggleChip
          label={phrase('documents:inbox.filter.overdue')}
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
