import type { Recipient } from '@docflow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Chip, Column, Field, IconButton, ListRow, Row, RowGroup } from '@/components/ui';
import { space } from '@/constants/theme';
import { usePagedList } from '@/hooks/use-paged-list';
import { withAdded, without, type Chosen } from '@/lib/documents/recipients';
import { PartyDisc } from './party-disc';
import { RecipientPicker, type Choice } from './recipient-picker';

const MOST_SUGGESTED = 5;
const SHOWN_AT_FIRST = 5;

function ChosenRow({ recipient, onChange }: { recipient: Chosen } & Pick<Choice, 'onChange'>): ReactElement {
  const { t } = useTranslation('documents');
  const { toType, toId, name, detail } = recipient;
  const setCopy = (copy: boolean): void =>
    onChange((chosen) => chosen.map((each) => (each.toId === toId ? { ...each, copy } : each)));
  return (
    <Column>
      <ListRow
        leading={<PartyDisc party={recipient} />}
        title={name}
        subtitle={(toType === 'user' && detail) || t(`route.kind.${toType}`)}
        trailing={
          <IconButton
            icon="close"
            label={t('route.remove', { name })}
            onPress={() => onChange((chosen) => without(chosen, toId))}
          />
        }
      />
      {toType !== 'org' && (
        <Row wrap role="radiogroup" aria-label={name} style={[styles.chips, styles.purposes]}>
          {[false, true].map((copy) => (
            <Chip
              key={String(copy)}
              role="radio"
              aria-checked={copy === !!recipient.copy}
              selected={copy === !!recipient.copy}
              icon={copy === !!recipient.copy ? 'check' : undefined}
              label={t(copy ? 'forInformation' : 'forAction')}
              onPress={() => setCopy(copy)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

export function RecipientsField({ chosen, onChange, error }: Choice & { error?: string }): ReactElement {
  const { t } = useTranslation('documents');
  const [picking, setPicking] = useState(false);
  const [expanded, setExpanded] = useState(false);
  // The picker's own first page, which is then ready when it opens.
  const { items = [] } = usePagedList<Recipient>('/recipients', { q: '' });
  const suggested = items
    .filter(({ recent }) => recent)
    .slice(0, MOST_SUGGESTED)
    .filter((recipient) => !chosen.some(({ toId }) => toId === recipient.toId));
  const shown = expanded ? chosen : chosen.slice(0, SHOWN_AT_FIRST);
  return (
    <Field label={t('route.recipients')} error={error}>
      <Column gap="sm">
        {chosen.length > 0 && (
          <RowGroup>
            {shown.map((recipient) => (
              <ChosenRow key={recipient.toId} recipient={recipient} onChange={onChange} />
            ))}
            {shown.length < chosen.length && (
              <Button
                label={t('route.showAll', { count: chosen.length })}
                variant="ghost"
                onPress={() => setExpanded(true)}
              />
            )}
          </RowGroup>
        )}
        <Button
          label={t('route.add')}
          variant="outline"
          icon="person-add-alt"
          onPress={() => setPicking(true)}
        />
        {suggested.length > 0 && (
          <Row wrap style={styles.chips}>
            {suggested.map((recipient) => (
              <Chip
                key={recipient.toId}
                icon="history"
                label={recipient.name}
                aria-label={t('route.addRecent', { name: recipient.name })}
                onPress={() => onChange((current) => withAdded(current, [recipient]))}
              />
            ))}
          </Row>
        )}
      </Column>
      {picking && <RecipientPicker chosen={chosen} onChange={onChange} onClose={() => setPicking(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
  purposes: { paddingHorizontal: space.lg, paddingBottom: space.sm, marginTop: -space.sm },
});
