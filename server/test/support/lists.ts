import { listDocuments, type InboxFilters } from '@docflow/domain';
import { expect } from 'vitest';
import type { Client, Reply } from './office';

/** The lists come from projections in SQL; here they must equal the domain's lists over the single views. */
export async function expectListsToMatchViews(
  person: Client,
  { ids, filters, today, limit }: { ids: string[]; filters: InboxFilters[]; today: string; limit: number },
) {
  const replies: Reply[] = [];
  for (let from = 0; from < ids.length; from += 50)
    replies.push(
      ...(await Promise.all(ids.slice(from, from + 50).map((id) => person.send('GET', `/documents/${id}`)))),
    );
  const views = replies.filter((reply) => reply.status === 200).map((reply) => reply.body);
  for (const tab of ['documents', 'sent'] as const) {
    for (const filter of filters) {
      const rows = await person.all(
        `/inbox?${new URLSearchParams({ tab, limit: `${limit}`, ...(filter as object) })}`,
      );
      expect(listDocuments(views, tab, filter, today), `${tab} ${JSON.stringify(filter)}`).toMatchObject(
        rows,
      );
    }
  }
}
