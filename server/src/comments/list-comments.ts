import { commentParent, commentSchema, pageOf, pageQuery, parseInput, type Comment } from '@docflow/domain';
import { query, type Context } from '../api/endpoint';
import { keyAfter, pageFrom } from '../api/paging';
import { requireFullView } from '../documents/get-document';
import { showTask } from '../tasks/load';

/** Refuses someone who may not read the comments on this document or task. */
export async function requireThreadReader(
  context: Context,
  { parentType, parentId }: Pick<Comment, 'parentType' | 'parentId'>,
): Promise<void> {
  await (parentType === 'document' ? requireFullView(context, parentId) : showTask(context, parentId));
}

export const listComments = query({
  method: 'GET',
  path: '/comments',
  summary: "List the organization's comments on a document or task, oldest first",
  namesRecord: true,
  input: pageQuery.extend(commentParent.shape),
  reply: pageOf(commentSchema),
  async run(call) {
    const parent = parseInput(commentParent, call.raw);
    await requireThreadReader(call, parent);
    const { limit, cursor } = call.input();
    // The cursor names a comment, since the sequence would tell how much other organizations write.
    const after = keyAfter(cursor);
    const rows = await call.db
      .selectFrom('comments')
      .select('data')
      .where('parent_id', '=', parent.parentId)
      .where('org_id', '=', call.actor.orgId)
      .$if(after !== null, (qb) =>
        qb.where('seq', '>', (eb) => eb.selectFrom('comments').select('seq').where('id', '=', after)),
      )
      .orderBy('seq')
      .limit(limit + 1)
      .execute();
    return pageFrom(
      rows,
      limit,
      ({ data }) => data.id,
      ({ data }) => data,
    );
  },
});
