import { sql } from 'kysely';
import { forRows, inserting, together, upserting, type Statement } from '../db/statements';
import { refreshSent } from '../inbox/refresh';
import type { Rows } from './row-set';

const writers = {
  documents: upserting('documents', 'id text', 'ref_no text, reply_to_id text, facts json'),
  custodies: upserting(
    'custodies',
    'document_id text, org_id text',
    'data json, summary text, state text, priority text, rank text, search_text text, marks varbit, ' +
      'register_at timestamptz, register_number text, register_direction text, register_party text',
  ),
  searchable: upserting('searchable', 'document_id text, org_id text', 'text text'),
  steps: upserting('steps', 'document_id text, position int', 'from_org_id text, to_org_id text, data json'),
  files: upserting('attachments', 'id text', 'document_id text, data json'),
  access: upserting(
    'access',
    'document_id text, audience text',
    'org_id text, since bigint, task_only boolean, waiting boolean, revision int, due text',
  ),
  reads: upserting('reads', 'document_id text, user_id text', 'revision int, at timestamptz'),
  sent: upserting(
    'sent',
    'document_id text, user_id text',
    'rank text, at text, recipient_ids text[], marks varbit',
  ),
  counts: inserting('document_counts', 'org_id text, state text, pending_with text[], count int'),
};

const tables = Object.keys(writers) as (keyof typeof writers)[];

export const statementsFor = (rows: Rows): Statement[] => [
  ...together([
    ...tables.flatMap((table) => writers[table](rows[table].kept())),
    ...forRows(
      rows.files.removed(),
      'id id',
      (t) => sql`delete from attachments where id = any(array(select id from ${t}))`,
    ),
    ...forRows(
      rows.access.removed(),
      'document_id id, audience id',
      (t) =>
        sql`delete from access a using ${t} where a.document_id = t.document_id and a.audience = t.audience`,
    ),
  ]),
  ...refreshSent(rows.remarked.kept()),
];
