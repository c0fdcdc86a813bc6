import { notFound, viewDocument, type DocumentRecord, type DocumentView, type Viewed } from '@docflow/domain';
import { sql } from 'kysely';
import type { Account } from '../accounts/account';
import type { Context } from '../api/endpoint';
import type { Transaction } from '../api/transaction';
import type { Db } from '../db/connect';
import type { Statement } from '../db/statements';
import { readingAudiences } from '../sync/feed';

export interface Loaded {
  record: DocumentRecord;
  /** The latest revision that the user has opened; null if they never have. */
  readRevision: number | null;
}

async function load(db: Db, ids: string[], userId: string, orgId: string | null): Promise<Loaded[]> {
  const ofCustody = orgId ? sql`and org_id = ${orgId}` : sql``;
  const ofSteps = orgId ? sql`and ${orgId} in (from_org_id, to_org_id)` : sql``;
  const { rows } = await sql<DocumentRecord & Pick<Loaded, 'readRevision'>>`
    select (select facts from documents where id = d.id),
      (select coalesce(json_agg(data), '[]') from custodies where document_id = d.id ${ofCustody}) as custodies,
      (select coalesce(json_agg(data order by position), '[]') from steps where document_id = d.id ${ofSteps}) as steps,
      (select coalesce(json_agg(data order by seq), '[]') from attachments where document_id = d.id) as files,
      (select revision from reads where document_id = d.id and user_id = ${userId}) as "readRevision"
    from unnest(${ids}::text[]) d(id)`.execute(db);
  return rows.filter((row) => row.facts).map(({ readRevision, ...record }) => ({ record, readRevision }));
}

type Locking = Transaction & { actor: { id: string } };

/** Locks documents and reads them whole. The lock comes first, so that the read sees the last write to each. */
export async function lockDocuments({ db, actor, takeTurn }: Locking, ids: string[]): Promise<Loaded[]> {
  ids.forEach(takeTurn);
  return load(db, ids, actor.id, null);
}

export async function lockDocument(write: Locking, id: string): Promise<Loaded> {
  const [loaded] = await lockDocuments(write, [id]);
  if (!loaded) throw notFound();
  return loaded;
}

/** Reads only the actor's organization's part of each document, in the order given. */
export const loadSlices = ({ db, actor }: Context, ids: string[]): Promise<Loaded[]> =>
  load(db, ids, actor.id, actor.orgId);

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
