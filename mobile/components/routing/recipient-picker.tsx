import { limits, type PartyType, type Recipient } from '@docflow/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  CheckboxRow,
  Chip,
  Column,
  EmptyState,
  ErrorState,
  Loader,
  Row,
  SearchField,
  Sheet,
  TabRow,
  Text,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useAttempt } from '@/hooks/use-attempt';
import { usePagedList } from '@/hooks/use-paged-list';
import { useSettled } from '@/hooks/use-settled';
import { errorText } from '@/lib/api/error-text';
import {
  fetchPartners,
  withAdded,
  withHeadings,
  without,
  type Chosen,
  type Group,
} from '@/lib/documents/recipients';
import { toast } from '@/stores/toast-store';

const tabs = ['all', 'user', 'department', 'org'] as const;

export interface Choice {
  chosen: Chosen[];
  onChange(change: (chosen: Chosen[]) => Chosen[]): void;
}

function ChosenStrip({ chosen, onChange }: Choice): ReactElement {
  const { t } = useTranslation('documents');
  const strip = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
      onContentSizeChange={() => strip.current?.scrollToEnd()}
    >
      {chosen.map(({ toId, name }) => (
        <Chip
          key={toId}
          label={name}
          aria-label={t('route.remove', { name })}
          selected
          endIcon="close"
          onPress={() => onChange((current) => without(current, toId))}
        />
      ))}
    </ScrollView>
  );
}

export function RecipientPicker({ chosen, onChange, onClose }: Choice & { onClose(): void }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const [tab, setTab] = useState<PartyType | 'all'>('all');
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());
  const list = usePagedList<Recipient>('/recipients', { q, type: tab === 'all' ? undefined : tab });
  const [running, attempt] = useAttempt<'partners'>();
  const ids = new Set(chosen.map(({ toId }) => toId));

  const addPartners = async (): Promise<void> => {
    const { items, next } = await fetchPartners(q);
    if (next) toast.error(t('picker.tooMany', { limit: limits.recipients }));
    else onChange((current) => withAdded(current, items));
  };

  const rows = withHeadings(list.items ?? []);
  // Partners that were all routed to lately have no heading of their own.
  const offersAllAt: Group | Recipient | undefined = tab === 'org' ? rows[0] : 'org';
  const renderRow = (row: Recipient | Group): ReactElement =>
    typeof row === 'string' ? (
      <Row justify="space-between" style={styles.heading}>
        <Text variant="label" color="textMuted" heading={3}>
          {t(`picker.group.${row}`)}
        </Text>
        {row === offersAllAt && (
          <Button
            label={t(q ? 'picker.matchingPartners' : 'picker.allPartners')}
            variant="ghost"
            compact
            loading={running !== null}
            onPress={() => attempt('partners', addPartners)}
          />
        )}
      </Row>
    ) : (
      <CheckboxRow
        label={row.name}
        description={row.detail ?? (row.recent ? t(`route.kind.${row.toType}`) : undefined)}
        checked={ids.has(row.toId)}
        onChange={(on) =>
          onChange((current) => (on ? withAdded(current, [row]) : without(current, row.toId)))
        }
      />
    );

  const nothing = (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title={t('common:noMatches')}
      message={t('picker.noMatch')}
    />
  );
  return (
    <Sheet
      title={t('route.choose')}
      subtitle={t('picker.chosen', { count: chosen.length })}
      scroll={false}
      flush
      footer={<Button label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Column style={styles.search}>
        <SearchField label={t('picker.search')} value={typed} onChangeText={setTyped} />
      </Column>
      <TabRow
        tabs={tabs.map((value) => ({ value, label: t(`picker.tab.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {list.error ? (
        <ErrorState message={errorText(list.error)} onRetry={() => void list.refresh()} />
      ) : (
        <FlatList
          key={`${tab} ${q}`}
          data={rows}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.toId)}
          renderItem={({ item }) => renderRow(item)}
          ListEmptyComponent={list.items ? nothing : <Loader />}
          ListFooterComponent={list.loadingMore ? <Loader inline /> : null}
          onEndReached={list.loadMore}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={14}
          windowSize={5}
        />
      )}
      {chosen.length > 0 && <ChosenStrip chosen={chosen} onChange={onChange} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  heading: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.md },
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
