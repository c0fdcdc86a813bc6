import type { AuditEntry } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, RowGroup, Text } from '@/components/ui';
import { usePagedList } from '@/hooks/use-paged-list';
import { useTimeZone } from '@/hooks/use-today';
import { formatDateTime } from '@/lib/format/dates';
import { AdminPage } from './admin-page';
import { Paged } from './paged';

export function AuditScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const zone = useTimeZone();
  const row = ({ id, action, subject, detail, actorName, at }: AuditEntry): ReactElement => (
    <ListRow key={id} title={t(`audit.actions.${action}`)}>
      <Text variant="small">{detail ? `${subject} · ${detail}` : subject}</Text>
      <Text variant="caption" color="textMuted">{`${actorName} · ${formatDateTime(at, zone)}`}</Text>
    </ListRow>
  );
  return (
    <AdminPage page="audit">
      <Paged list={usePagedList<AuditEntry>('/audit')}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState icon="history" title={t('audit.empty')} />
          ) : (
            <RowGroup>{entries.map(row)}</RowGroup>
          )
        }
      </Paged>
    </AdminPage>
  );
}
