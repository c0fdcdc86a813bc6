import { workingSet, type Comment, type DocumentBundle } from '@docflow/domain';
import { sql } from 'kysely';
import type { Context } from '../api/endpoint';

type Thread = Pick<DocumentBundle, 'comments' | 'olderComments'>;

/** The organization's latest comments on each document or task. The caller checks who may read them. */
export async function loadThreads(
  { db, actor }: Context,
  parentIds: string[],
): Promise<(parentId: string) => Thread> {
  const { rows } = await sql<{ id: string; comments: Comment[] | null }>`
    select id, (
      select json_agg(data order by seq) from (
        select data, seq from comments where parent_id = p.id and org_id = ${actor.orgId}
        order by seq desc limit ${workingSet.comments + 1}) latest
    ) as comments from unnest(${parentIds}::text[]) p(id)`.execute(db);
  const threads = new Map(rows.map((row) => [row.id, row.comments]));
  return (parentId) => {
    const comments = threads.get(parentId) ?? [];
    return comments.length > workingSet.comments
      ? { comments: comments.slice(1), olderComments: true }
      : { comments };
  };
}
