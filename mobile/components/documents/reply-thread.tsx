import { limits, type DocumentRow, type DocumentView, type Page } from '@docflow/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDetail } from '@/components/navigation/split-view';
import { Badge, ListRow, RowGroup, Section } from '@/components/ui';
import { useTimeZone } from '@/hooks/use-today';
import { api } from '@/lib/api/client';
import { orderedDocuments } from '@/lib/documents/ordered';
import { threadAmong } from '@/lib/documents/thread';
import { formatDay } from '@/lib/format/dates';
import { remote } from '@/lib/sync/remote';
import { useCache } from '@/stores/cache-store';
import { useMe } from '@/stores/session-store';
import { useSync } from '@/stores/sync-store';
import { stateBadge } from './badges';

function useThread(document: DocumentView): DocumentRow[] {
  const entries = useCache((cache) => cache.entries);
  const online = useSync((status) => status.online);
  const path = `/documents/${document.id}/thread`;
  const { data } = useQuery(
    {
      queryKey: [path],
      queryFn: async ({ signal }) =>
        (await api.get<Page<DocumentRow>>(path, { params: { limit: limits.pageMax }, signal })).data.items,
      enabled: online,
    },
    remote,
  );
  return data ?? threadAmong(orderedDocuments(entries), document);
}

/** The letters that this one answers, and those that answer it. */
export function ReplyThread({ document }: { document: DocumentView }): ReactElement | null {
  const { t } = useTranslation('documents');
  const { orgId } = useMe();
  const zone = useTimeZone();
  const open = useOpenDetail();
  const others = useThread(document).filter(({ id }) => id !== document.id);
  if (others.length === 0) return null;
  return (
    <Section title={t('detail.thread')}>
      <RowGroup>
        {others.map((row) => (
          <ListRow
            key={row.id}
            icon={row.orgId === orgId ? 'call-made' : 'call-received'}
            title={row.title}
            subtitle={[row.refNo, row.orgName, formatDay(row.createdAt, zone)].join(' · ')}
            onPress={() => open(`/documents/${row.id}`)}
          >
            <Badge {...stateBadge(row.state)} />
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
