import {
  accessList,
  commentInput,
  commentParent,
  commentSchema,
  notFound,
  parseInput,
  takeUp,
  type Comment,
} from '@docflow/domain';
import type { z } from 'zod';
import type { Member } from '../accounts/account';
import { command, type CommandCall } from '../api/endpoint';
import { newId } from '../db/ids';
import { inserting } from '../db/statements';
import { beginAction } from '../documents/authorize';
import { saveChange } from '../documents/save';
import { subjects } from '../sync/feed';
import { beginTaskAction } from '../tasks/load';
import { publishTask } from '../tasks/publish';
import { requireThreadReader } from './list-comments';

type CommentCall = CommandCall<Member, z.output<typeof commentInput>>;

/** 71 bits, which is plenty for an id that no path names. */
const ID_LENGTH = 12;

const storeComments = inserting('comments', 'id text, parent_id text, org_id text, data json');

function writeComment({ actor, now, outbox, input }: CommentCall): Comment {
  const { parentType, parentId, text, actedAt } = input();
  const comment: Comment = {
    id: newId(ID_LENGTH),
    parentType,
    parentId,
    authorId: actor.id,
    authorName: actor.displayName,
    text,
    at: now.toISOString(),
    ...(actedAt && { actedAt }),
  };
  outbox.defer(storeComments, { id: comment.id, parent_id: parentId, org_id: actor.orgId, data: comment });
  return comment;
}

async function commentOnDocument(call: CommentCall, id: string): Promise<Comment> {
  const { position, change } = await beginAction(call, 'comment', id);
  const comment = writeComment(call);
  takeUp(change, position, { actedAt: comment.actedAt });
  await saveChange(call, change);
  for (const { audience, since, taskOnly } of accessList(position.slice).values())
    if (!taskOnly)
      call.outbox.publish({ audience, since, subject: subjects.document(id), commentId: comment.id });
  return comment;
}

async function commentOnTask(call: CommentCall, id: string): Promise<Comment> {
  publishTask(call.outbox, await beginTaskAction(call, ['comment'], id));
  return writeComment(call);
}

export const addComment = command({
  method: 'POST',
  path: '/comments',
  summary: 'Comment on a document that one holds, or on a task; a comment never leaves the organization',
  status: 201,
  namesRecord: true,
  input: commentInput,
  reply: commentSchema,
  document({ raw }) {
    const parent = commentParent.safeParse(raw).data;
    return parent?.parentType === 'document' ? parent.parentId : undefined;
  },
  queueable: () => true,
  run(call) {
    const { parentType, parentId } = parseInput(commentParent, call.raw ?? {});
    return parentType === 'document' ? commentOnDocument(call, parentId) : commentOnTask(call, parentId);
  },
  async show(context, id) {
    const found = await context.db
      .selectFrom('comments')
      .select('data')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!found) throw notFound();
    await requireThreadReader(context, found.data);
    return found.data;
  },
});
