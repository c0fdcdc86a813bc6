import { notFound, type Attachment } from '@docflow/domain';
import type { Context } from '../api/endpoint';
import { showDocument } from '../documents/load';
import { showTask } from '../tasks/load';

export function attachmentIn({ attachments }: { attachments: Attachment[] }, id: string): Attachment {
  const attachment = attachments.find((each) => each.id === id);
  if (!attachment) throw notFound();
  return attachment;
}

/** A file is seen only through the view of its document or task. */
export async function showAttachment(context: Context, id: string): Promise<Attachment> {
  const row = await context.db
    .selectFrom('attachments')
    .select(['document_id', 'task_id'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (row?.document_id) return attachmentIn(await showDocument(context, row.document_id), id);
  if (row?.task_id) return attachmentIn(await showTask(context, row.task_id), id);
  throw notFound();
}
