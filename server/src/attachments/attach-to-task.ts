import { attachmentSchema, fileCountRefusal, type StoredFile, type Upload } from '@docflow/domain';
import { command } from '../api/endpoint';
import { beginTaskAction } from '../tasks/load';
import { publishTask } from '../tasks/publish';
import { showAttachment } from './load';
import { receiveFile } from './receive';

export const attachToTask = command({
  method: 'POST',
  path: '/tasks/:id/attachments',
  summary: 'Attach a file to a task',
  status: 201,
  reply: attachmentSchema,
  receive: receiveFile((call) => beginTaskAction(call, ['attach'], call.id)),
  async run(call) {
    const { db, actor, outbox, now } = call;
    const task = await beginTaskAction(call, ['attach'], call.id);
    const refusal = fileCountRefusal(task.attachments.length);
    if (refusal) throw refusal;
    const file: StoredFile = {
      ...(call.raw as Upload),
      orgId: actor.orgId,
      uploadedBy: actor.id,
      uploadedAt: now.toISOString(),
      inDraft: false,
      afterApproval: false,
      covered: false,
    };
    await db
      .insertInto('attachments')
      .values({ id: file.id, task_id: task.id, data: JSON.stringify(file) })
      .execute();
    publishTask(outbox, task);
    return showAttachment(call, file.id);
  },
  show: showAttachment,
});
