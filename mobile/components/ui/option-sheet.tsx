import { foldText } from '@docflow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { RadioRow } from './choice-rows';
import { Sheet } from './sheet';
import { EmptyState } from './states';
import { SearchField } from './text-field';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
  onClose(): void;
}

const MOST_WITHOUT_SEARCH = 10;

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const row = (option: Option<Value>): ReactElement => (
    <RadioRow
      key={option.value}
      label={option.label}
      description={option.description}
      checked={option.value === value}
      onChange={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );

  if (options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose} flush>
        <View role="radiogroup" aria-label={title}>
          {options.map(row)}
        </View>
      </Sheet>
    );
  }
  const wanted = foldText(search.trim());
  return (
    <Sheet title={title} onClose={onClose} scroll={false} flush>
      <View style={styles.search}>
        <SearchField label={t('search')} value={search} onChangeText={setSearch} />
      </View>
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={options.filter(({ label, description = '' }) =>
          foldText(`${label} ${description}`).includes(wanted),
        )}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => row(item)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="search-off" tone="neutral" title={t('noMatches')} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
