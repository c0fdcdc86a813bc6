import { pageOf, pageQuery, partnerLinkSchema } from '@docflow/domain';
import { sql } from 'kysely';
import { query } from '../api/endpoint';
import { keyAfter, pageFrom } from '../api/paging';
import { requireAdmin } from '../api/refusals';
import { linksOf } from './link';

const rank = sql<string>`concat((state = 'pending')::int, to_char(created_at at time zone 'UTC', 'YYYYMMDDHH24MISSMS'), id) collate "C"`;

export const listLinks = query({
  method: 'GET',
  path: '/partners',
  summary: "List the organization's links: pending ones first, then the newest",
  input: pageQuery,
  reply: pageOf(partnerLinkSchema),
  async run(call) {
    requireAdmin(call.actor);
    const { limit, cursor } = call.input();
    const after = keyAfter(cursor, /^[01]\d{17}\w+$/);
    const links = after === null ? linksOf(call) : linksOf(call).where(rank, '<', after);
    const rows = await links
      .select(rank.as('rank'))
      .orderBy('rank', 'desc')
      .limit(limit + 1)
      .execute();
    return pageFrom(
      rows,
      limit,
      (row) => row.rank,
      ({ rank: _rank, ...link }) => link,
    );
  },
});
