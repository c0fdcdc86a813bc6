import { sql } from 'kysely';
import { forRows, together, type Statement } from '../db/statements';
import type { Rows } from './rows';

type Writer = (rows: object[]) => Statement[];

/** Inserts rows, and on a known key replaces the other columns. */
function upsert(table: string, key: string, rest: string): Writer {
  const names = (columns: string): string[] =>
    columns.split(', ').map((column) => column.split(' ')[0] ?? '');
  const columns = `${key}, ${rest}`;
  const target = sql.raw(`${table} (${names(columns).join()})`);
  const updates = names(rest).map((name) => `${name} = excluded.${name}`);
  const onConflict = sql.raw(`on conflict (${names(key).join()}) do update set ${updates.join()}`);
  return (rows) =>
    forRows(rows, columns, (source) => sql`insert into ${target} select * from ${source} ${onConflict}`);
}

const writers: Record<keyof Rows, Writer> = {
  documents: upsert('documents', 'id text', 'ref_no text, reply_to_id text, facts json'),
  custodies: upsert(
    'custodies',
    'document_id text, org_id text',
    'data json, summary text, state text, priority text, rank text, search_text text, ' +
      'register_at timestamptz, register_number text, register_direction text, register_party text',
  ),
  searchable: upsert('searchable', 'document_id text, org_id text', 'text text, grams int[]'),
  steps: upsert('steps', 'document_id text, position int', 'from_org_id text, to_org_id text, data json'),
  files: upsert('attachments', 'id text', 'document_id text, data json'),
  access: upsert(
    'access',
    'document_id text, audience text',
    'org_id text, since bigint, task_only boolean, waiting boolean, pending boolean, revision int, due text',
  ),
  reads: upsert('reads', 'document_id text, user_id text', 'revision int, at timestamptz'),
  sent: upsert('sent', 'document_id text, user_id text', 'rank text, at text, recipient_ids text[]'),
  lostFiles: (rows) =>
    forRows(rows, 'id id', (t) => sql`delete from attachments where id = any(array(select id from ${t}))`),
  lostAccess: (rows) =>
    forRows(
      rows,
      'document_id id, audience id',
      (t) =>
        sql`delete from access a using ${t} where a.document_id = t.document_id and a.audience = t.audience`,
    ),
};

export const statementsFor = (rows: Rows): Statement[] =>
  together(Object.entries(writers).flatMap(([table, write]) => write(rows[table as keyof Rows])));
