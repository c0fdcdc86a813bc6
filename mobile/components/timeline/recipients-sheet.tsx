import { countReceipts, foldText, type Progress, type TimelineEntry } from '@docflow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Column, Divider, EmptyState, Row, SearchField, Sheet, ToggleChip } from '@/components/ui';
import { space } from '@/constants/theme';
import { formatDateTime } from '@/lib/format/dates';
import { headingOf, legSentence, MOST_LISTED, type Clock } from '@/lib/timeline/wording';
import { LegDetails } from './leg-details';
import { RecallButton } from './recall-button';

interface RecipientsSheetProps {
  entry: TimelineEntry;
  clock: Clock;
  onClose(): void;
}

/** Everyone that one route went to, with a way to find those who have yet to open it. */
export function RecipientsSheet({ entry, clock, onClose }: RecipientsSheetProps): ReactElement {
  const { t } = useTranslation(['timeline', 'common']);
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Progress>();
  const counts = countReceipts(entry.legs);
  // A filter whose last recipient has moved on has no chip left to turn it off.
  const only = counts.find(({ progress }) => progress === chosen)?.progress;
  const wanted = foldText(search);
  const legs = entry.legs.filter(
    ({ step, progress }) =>
      (!only || progress === only) && foldText(`${step.toName} ${step.incomingNo ?? ''}`).includes(wanted),
  );
  const recallable = legs.map(({ step }) => step).filter((step) => step.recallable);

  return (
    <Sheet
      title={t('recipients.title')}
      subtitle={`${headingOf(entry)} · ${formatDateTime(entry.lead.at, clock.zone)}`}
      onClose={onClose}
      scroll={false}
      flush
      footer={recallable.length > 1 && <RecallButton steps={recallable} />}
    >
      {entry.legs.length > MOST_LISTED && (
        <Column gap="xs" style={styles.filters}>
          <SearchField label={t('recipients.search')} value={search} onChangeText={setSearch} />
          <Row wrap style={{ rowGap: 0 }}>
            {counts.map(({ progress, count }) => (
              <ToggleChip
                key={progress}
                label={t(`counted.${progress}`, { count })}
                checked={progress === only}
                onChange={(checked) => setChosen(checked ? progress : undefined)}
              />
            ))}
          </Row>
        </Column>
      )}
      <FlatList
        tabIndex={0}
        data={legs}
        keyExtractor={({ step }) => step.id}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="search-off" tone="neutral" title={t('common:noMatches')} />}
        renderItem={({ item }) => (
          <Column gap="sm" style={styles.leg}>
            <View accessible role="article" aria-label={legSentence(item, clock)}>
              <LegDetails leg={item} clock={clock} named />
            </View>
            {item.step.recallable && (
              <Row>
                <RecallButton steps={[item.step]} />
              </Row>
            )}
          </Column>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg },
  leg: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
