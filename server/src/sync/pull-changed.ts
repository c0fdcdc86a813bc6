import type { Changes, Comment } from '@docflow/domain';
import { sql } from 'kysely';
import type { Context } from '../api/endpoint';
import { loadBundles } from '../documents/bundles';
import { canRead } from '../documents/load';
import { loadTaskBundles } from '../tasks/load';
import { subjects } from './feed';
import type { Changed } from './read-feed';

type Records = Pick<Changes, 'documents' | 'comments' | 'tasks' | 'dropDocuments' | 'dropTasks'>;

const idsOf = (changed: Changed[], prefix: string): string[] =>
  changed
    .filter(({ subject, commentIds }) => subject.startsWith(prefix) && !commentIds)
    .map(({ subject }) => subject.slice(prefix.length));

function without(ids: string[], kept: string[]): string[] {
  const keep = new Set(kept);
  return ids.filter((id) => !keep.has(id));
}

async function loadComments({ db, actor }: Context, ids: string[]): Promise<Comment[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<{ data: Comment }>`
    select data from comments c where id = any(${ids}) and org_id = ${actor.orgId} and ${canRead(actor, 'c.parent_id', true)}
    order by seq`.execute(db);
  return rows.map((row) => row.data);
}

/** The changed documents and tasks as they are now. Sending the present state makes a repeat harmless. */
export async function pullChanged(context: Context, changed: Changed[]): Promise<Records> {
  const { id: userId } = context.actor;
  const documentIds = idsOf(changed, subjects.document(''));
  const taskIds = idsOf(changed, subjects.task(''));
  const [bundled, comments, seenTasks] = await Promise.all([
    loadBundles(context, documentIds),
    loadComments(
      context,
      changed.flatMap(({ commentIds }) => commentIds ?? []),
    ),
    loadTaskBundles(context, taskIds),
  ]);
  const documents = bundled.filter(({ kept }) => kept).map(({ bundle }) => bundle);
  const tasks = seenTasks.filter(({ task }) => task.assigneeId === userId || task.assignerId === userId);
  const records: Records = {
    documents,
    comments,
    tasks,
    dropDocuments: without(
      documentIds,
      documents.map(({ document }) => document.id),
    ),
    dropTasks: without(
      taskIds,
      tasks.map(({ task }) => task.id),
    ),
  };
  return Object.fromEntries(Object.entries(records).filter(([, list]) => list.length > 0));
}
