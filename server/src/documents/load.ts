import { notFound, viewDocument, type DocumentRecord, type DocumentView, type Viewed } from '@docflow/domain';
import { sql } from 'kysely';
import type { Account } from '../accounts/account';
import type { Context } from '../api/endpoint';
import type { Opening } from '../api/transaction';
import type { Db } from '../db/connect';
import { rowsOf, type Statement } from '../db/statements';
import { readingAudiences } from '../sync/feed';
import type { Stored } from './locked';

export interface Loaded {
  record: DocumentRecord;
  /** The latest revision that the user has opened; null if they never have. */
  readRevision: number | null;
}

/** `wanted` is a table `t` with each document's `id` and the `users` whose openings are needed. */
async function load(db: Db, wanted: Statement, orgId: string | null): Promise<Stored[]> {
  const ofCustody = orgId ? sql`and org_id = ${orgId}` : sql``;
  const ofSteps = orgId ? sql`and ${orgId} in (from_org_id, to_org_id)` : sql``;
  const { rows } = await sql<{ stored: Stored }>`
    select json_build_object('record', json_build_object('facts', facts,
        'custodies', array(select data from custodies where document_id = t.id ${ofCustody}),
        'steps', array(select data from steps where document_id = t.id ${ofSteps} order by position),
        'files', array(select data from attachments where document_id = t.id order by seq)),
      'reads', (select coalesce(json_object_agg(user_id, revision), '{}') from reads
        where document_id = t.id and user_id = any(t.users))) as stored
    from ${wanted} cross join lateral (select facts from documents where id = t.id offset 0) d`.execute(db);
  return rows.map((row) => row.stored);
}

const forUser = ({ record, reads }: Stored, userId: string): Loaded => ({
  record,
  readRevision: reads[userId] ?? null,
});

/** Locks documents and reads them whole. The lock comes first, so that the read sees the last write to each. */
export async function lockAhead(
  { db, outbox, takeTurns }: Opening,
  wanted: { id: string; users: string[] }[],
): Promise<void> {
  if (wanted.length === 0) return;
  takeTurns(wanted.map(({ id }) => documentTurn(id)));
  const { known } = outbox.documents;
  const found = await load(db, rowsOf(wanted, 'id id, users text[]'), null);
  for (const { id } of wanted) known.set(id, null);
  for (const stored of found) known.set(stored.record.facts.id, stored);
}

export const documentTurn = (id: string): string => `document ${id}`;

type Locking = Opening & { actor: { id: string } };

export async function lockDocuments(write: Locking, ids: string[]): Promise<Loaded[]> {
  const { known } = write.outbox.documents;
  const users = [write.actor.id];
  await lockAhead(
    write,
    ids.filter((id) => !known.has(id)).map((id) => ({ id, users })),
  );
  return ids.flatMap((id) => known.get(id) ?? []).map((stored) => forUser(stored, write.actor.id));
}

export async function lockDocument(write: Locking, id: string): Promise<Loaded> {
  const [loaded] = await lockDocuments(write, [id]);
  if (!loaded) throw notFound();
  return loaded;
}

/** Reads only the actor's organization's part of each document, in the order given. */
export async function loadSlices({ db, actor }: Context, ids: string[]): Promise<Loaded[]> {
  const wanted = sql`(select unnest(${ids}::text[]) as id, array[${actor.id}::text] as users) t`;
  return (await load(db, wanted, actor.orgId)).map((stored) => forUser(stored, actor.id));
}

export async function loadSlice(context: Context, id: string): Promise<Loaded> {
  const [loaded] = await loadSlices(context, [id]);
  if (!loaded) throw notFound();
  return loaded;
}

export const viewOf = ({ actor, today }: Context, { record, readRevision }: Loaded): Viewed | null =>
  viewDocument(record, { viewer: actor, today, readRevision: readRevision ?? 0 });

export function requireView(context: Context, loaded: Loaded): Viewed {
  const viewed = viewOf(context, loaded);
  if (!viewed) throw notFound();
  return viewed;
}

export const showDocument = async (context: Context, id: string): Promise<DocumentView> =>
  requireView(context, await loadSlice(context, id)).document;

/** For a row with `audience` and `since`: it applies to this person, now or from before they left. */
export const reaches = (account: Account, audiences = readingAudiences(account)): Statement =>
  sql`audience = any(${audiences})
    and since <= coalesce((${JSON.stringify(account.former)}::jsonb ->> audience)::bigint, since)`;

/** The domain's `readerOf` in SQL, for lists. `inFull` leaves out those who read through a task alone. */
export const canRead = (account: Account, documentId: string, inFull = false): Statement =>
  sql`exists (select from access where document_id = ${sql.ref(documentId)} and ${reaches(account)}
    ${inFull ? sql`and not task_only` : sql``} offset 0)`;
