import {
  foldText,
  pageOf,
  partyTypes,
  recipientSchema,
  searchQuery,
  filter,
  type Party,
  type Recipient,
} from '@docflow/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { query } from '../api/endpoint';
import { keyAfter, pageFrom } from '../api/paging';
import type { Db } from '../db/connect';
import { containing, rowsOf, type Statement } from '../db/statements';

const RECENT_ROUTES = 20;
const RECENT_SHOWN = 6;

/** Everyone that the organization can route to: staffed departments, linked partners and active users. */
const reachable = (orgId: string | Statement): Statement => sql`(
  select 'department' as type, 1 as place, id, name, null as detail, search_text
  from departments d where org_id = ${orgId} and exists (select from members where audience = d.id)
  union all
  select 'org', 2, o.id, o.name, o.code, o.search_text
  from partner_links l join organizations o
    on o.id = case l.from_org_id when ${orgId} then l.to_org_id else l.from_org_id end
  where l.state = 'active' and ${orgId} in (l.from_org_id, l.to_org_id)
    -- The same again, in the terms of the index that finds the link with one given partner.
    and (least(l.from_org_id, l.to_org_id), greatest(l.from_org_id, l.to_org_id)) = (least(o.id, ${orgId}), greatest(o.id, ${orgId}))
  union all
  select 'user', 3, id, display_name, (select name from departments where id = u.department_id), search_text
  from users u where org_id = ${orgId} and active)`;

/** For each organization, those of the parties that it can route to. */
export async function findReachable(
  db: Db,
  asked: { orgId: string | null; parties: Pick<Party, 'type' | 'id'>[] }[],
): Promise<Party[][]> {
  const { rows } = await sql<{ parties: Party[] }>`
    select (
      select coalesce(json_agg(found), '[]') from json_to_recordset(t.parties) wanted(type text, id id), lateral (
        select type, id, name from ${reachable(sql`t."orgId"`)} party
        where type = wanted.type and id = wanted.id offset 0) found
    ) as parties from ${rowsOf(asked, '"orgId" id, parties json')}`.execute(db);
  return rows.map((row) => row.parties);
}

export const listRecipients = query({
  method: 'GET',
  path: '/recipients',
  summary: 'List whom a document can be routed to: recent ones, departments, partners, then users',
  input: searchQuery.extend({ type: filter(z.enum(partyTypes)) }),
  reply: pageOf(recipientSchema),
  async run({ db, actor, input }) {
    const { q, type, limit, cursor } = input();
    const { rows } = await sql<Recipient & { key: string }>`
      with recent as (
        select id, (row_number() over (order by min(rank), id))::text as place
        from (select rank, recipient_ids from sent where user_id = ${actor.id} order by rank limit ${RECENT_ROUTES}) s,
          unnest(recipient_ids) id
        group by id order by min(rank), id limit ${RECENT_SHOWN}
      )
      select * from (
        select type as "toType", party.id as "toId", name, detail, recent.id is not null as recent,
          coalesce('0' || recent.place, party.place || left(search_text, 100) || ' ' || party.id) collate "C" as key
        from ${reachable(actor.orgId)} party left join recent on recent.id = party.id
        where search_text like ${containing(foldText(q ?? ''))} and type = coalesce(${type ?? null}, type)
      ) listed where key > ${keyAfter(cursor) ?? ''} order by key limit ${limit + 1}`.execute(db);
    return pageFrom(
      rows,
      limit,
      (row) => row.key,
      ({ key: _key, ...recipient }) => recipient,
    );
  },
});
