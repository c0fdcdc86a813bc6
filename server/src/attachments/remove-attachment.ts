import { detach, forbidden, requireReader, taskMovedOn } from '@docflow/domain';
import { command, type CommandCall } from '../api/endpoint';
import { lockDocument } from '../documents/load';
import { beginChange, saveChange } from '../documents/save';
import { beginTaskAction } from '../tasks/load';
import { publishTask } from '../tasks/publish';
import { attachmentIn, showAttachment } from './load';

async function removeFromDocument(call: CommandCall, documentId: string): Promise<void> {
  const { actor, outbox } = call;
  const loaded = await lockDocument(call, documentId);
  const position = requireReader(loaded.record, actor);
  const change = beginChange(call, loaded);
  const { fileName } = detach(change, position, call.id);
  await saveChange(call, change);
  if (position.standing.state === 'draft') return;
  outbox.audit({
    orgId: actor.orgId,
    action: 'file_withdrawn',
    actorName: actor.displayName,
    subject: loaded.record.facts.refNo,
    detail: fileName,
  });
}

async function removeFromTask(call: CommandCall, taskId: string): Promise<void> {
  const task = await beginTaskAction(call, [], taskId);
  const { uploadedBy, removable } = attachmentIn(task, call.id);
  if (uploadedBy !== call.actor.id) throw forbidden('You can remove only your own upload');
  if (!removable) throw taskMovedOn();
  await call.db.deleteFrom('attachments').where('id', '=', call.id).execute();
  publishTask(call.outbox, task);
}

// The bytes are left to the sweep, so that a backup under way still finds them.
export const removeAttachment = command({
  method: 'DELETE',
  path: '/attachments/:id',
  summary: "Remove a file from a draft, or withdraw one's own upload",
  status: 204,
  async run(call) {
    const { documentId, taskId } = await showAttachment(call, call.id);
    if (documentId) await removeFromDocument(call, documentId);
    if (taskId) await removeFromTask(call, taskId);
  },
});
