import {
  Change,
  conclude,
  giveIncomingNo,
  type DocumentView,
  type Effect,
  type Moment,
} from '@docflow/domain';
import { sql } from 'kysely';
import type { Member } from '../accounts/account';
import type { Context } from '../api/endpoint';
import type { Outbox } from '../api/outbox';
import type { Write } from '../api/transaction';
import type { Db } from '../db/connect';
import { newId } from '../db/ids';
import { forRows, runTogether, type Statement } from '../db/statements';
import { subjects } from '../sync/feed';
import { requireView, type Loaded } from './load';
import { takeNumber } from './numbers';
import { addCustodyRows, addRecordRows, noRows, type Rows } from './rows';

/** A member's write, as the document commands need it. */
export type MemberWrite = Write & { actor: Pick<Member, 'id' | 'displayName' | 'orgId' | 'org'> };

export const momentOf = ({ actor, now, tick }: MemberWrite): Moment => ({
  actor,
  orgName: actor.org.name,
  now: now.toISOString(),
  tick,
  newId,
});

export const beginChange = (write: MemberWrite, { record }: Loaded): Change =>
  new Change(record, momentOf(write));

/** Inserts rows, and on a known key replaces the other columns. */
function upsert(table: string, rows: object[], key: string, rest: string): Statement[] {
  const names = (columns: string): string[] =>
    columns.split(', ').map((column) => column.split(' ')[0] ?? '');
  const updates = names(rest).map((name) => `${name} = excluded.${name}`);
  return forRows(
    rows,
    `${key}, ${rest}`,
    (
      source,
    ) => sql`insert into ${sql.raw(`${table} (${names(`${key}, ${rest}`).join()})`)} select * from ${source}
      ${sql.raw(`on conflict (${names(key).join()}) do update set ${updates.join()}`)}`,
  );
}

export const saveRows = (db: Db, rows: Rows): Promise<void> =>
  runTogether(db, [
    ...upsert('documents', rows.documents, 'id text', 'ref_no text, reply_to_id text, facts json'),
    ...upsert(
      'custodies',
      rows.custodies,
      'document_id text, org_id text',
      'data json, summary text, state text, priority text, rank text, search_text text, ' +
        'register_at timestamptz, register_number text, register_direction text, register_party text',
    ),
    ...upsert('searchable', rows.searchable, 'document_id text, org_id text', 'text text, grams int[]'),
    ...upsert(
      'steps',
      rows.steps,
      'document_id text, position int',
      'from_org_id text, to_org_id text, data json',
    ),
    ...upsert('attachments', rows.files, 'id text', 'document_id text, data json'),
    ...upsert(
      'access',
      rows.access,
      'document_id text, audience text',
      'org_id text, since bigint, task_only boolean, waiting boolean, pending boolean, revision int, due text',
    ),
    ...upsert('reads', rows.reads, 'document_id text, user_id text', 'revision int, at timestamptz'),
    ...upsert(
      'sent',
      rows.sent,
      'document_id text, user_id text',
      'rank text, at text, recipient_ids text[]',
    ),
    ...forRows(
      rows.lostFiles,
      'id id',
      (t) => sql`delete from attachments where id = any(array(select id from ${t}))`,
    ),
    ...forRows(
      rows.lostAccess,
      'document_id id, audience id',
      (t) =>
        sql`delete from access a using ${t} where a.document_id = t.document_id and a.audience = t.audience`,
    ),
  ]);

/** Tells everyone who could read the document before, or can now. */
export function publishDocument(
  outbox: Outbox,
  id: string,
  { before, after }: Omit<Effect, 'custody'>,
): void {
  const subject = subjects.document(id);
  const earliest = new Map<string, number>();
  for (const { audience, since } of [...(before?.access ?? []), ...(after?.access ?? [])])
    earliest.set(audience, Math.min(since, earliest.get(audience) ?? since));
  for (const [audience, since] of earliest) outbox.publish({ audience, subject, since });
}

/** Stores locked documents' changes with all that follows: lists, notifications and the feed. */
export async function saveChanges(write: MemberWrite, changes: Change[]): Promise<void> {
  const { db, outbox } = write;
  const rows = noRows();
  for (const change of changes) {
    if (change.wantsIncomingNo) giveIncomingNo(change, await takeNumber(write, 'incoming'));
    const { id, title } = change.record.facts;
    const { actor } = change.moment;
    for (const effect of conclude(change)) {
      if (addCustodyRows(rows, change, effect)) outbox.refreshInboxes(id, effect.custody.orgId);
      publishDocument(outbox, id, effect);
    }
    addRecordRows(rows, change);
    if (change.readRevision !== null) {
      outbox.refreshInboxes(id, actor.orgId);
      outbox.publish({ audience: actor.id, subject: subjects.document(id) });
    }
    for (const notice of change.notices) outbox.notify({ ...notice, refId: id, title, except: actor.id });
  }
  await saveRows(db, rows);
}

/** Stores one change, and answers with the document as the actor now sees it. */
export async function saveAndShow(
  call: Context & Write,
  change: Change,
  loaded?: Loaded,
): Promise<DocumentView> {
  await saveChanges(call, [change]);
  const readRevision = change.readRevision ?? loaded?.readRevision ?? null;
  return requireView(call, { record: change.record, readRevision }).document;
}
