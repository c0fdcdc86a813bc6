import { TZDate } from '@date-fns/tz';
import {
  dateIn,
  registerLineOf,
  type DocumentSummary,
  type Page,
  type RegisterLine,
  type RegisterQuery,
} from '@docflow/domain';
import { sql } from 'kysely';
import type { Context } from '../api/endpoint';
import { keyAfter, pageFrom } from '../api/paging';
import { idsTable } from '../db/statements';
import { canRead } from '../documents/load';
import { mayMatch } from '../inbox/marks';
import { custodyOf } from '../inbox/rows';
import { findMatches } from '../inbox/search';

interface Row extends Pick<RegisterLine, 'direction' | 'party' | 'readable'> {
  summary: string;
  at: string;
  number: string;
}

/** One page of the register, newest first. */
export async function loadLines(context: Context, query: RegisterQuery): Promise<Page<RegisterLine>> {
  const { db, actor } = context;
  const { year, direction, limit } = query;
  const { timeZone } = actor.org;
  const startOf = (startYear: number): Date => new Date(new TZDate(startYear, 0, 1, timeZone).getTime());
  const [time, number] = keyAfter(query.cursor, /^\d{1,14} [\w-]+$/)?.split(' ') ?? [];
  const matches = await findMatches(context, query.q);
  const conditions = [
    sql`org_id = ${actor.orgId} and register_at is not null`,
    year && sql`register_at >= ${startOf(year)} and register_at < ${startOf(year + 1)}`,
    direction && sql`register_direction = ${direction}`,
    time && sql`(register_at, register_number) < (${new Date(Number(time))}, ${number})`,
    mayMatch(matches),
  ];
  const entries = matches.ids
    ? sql`${idsTable(matches.ids)} found cross join lateral ${custodyOf(actor, 'found.id')} c`
    : sql`custodies`;
  const { rows } = await sql<Row>`
    select summary, at, number, register_direction as direction, register_party as party,
      ${canRead(actor, 'line.id')} as readable
    from (
      select document_id as id, register_at as at, register_number as number
      from ${entries} where ${sql.join(conditions.filter(Boolean), sql` and `)} order by 2 desc, 3 desc offset 0
    ) line cross join lateral ${custodyOf(actor, 'line.id')} c
    where ${matches.condition} limit ${limit + 1}`.execute(db);
  return pageFrom(
    rows,
    limit,
    (row) => `${Date.parse(row.at)} ${row.number}`,
    (row) =>
      registerLineOf(JSON.parse(row.summary) as DocumentSummary, {
        date: dateIn(timeZone, new Date(row.at)),
        ...row,
      }),
  );
}
