import { attach, attachmentSchema, authorize, type Upload } from '@docflow/domain';
import { command } from '../api/endpoint';
import { beginAction } from '../documents/authorize';
import { loadSlice } from '../documents/load';
import { saveAndShow } from '../documents/save';
import { attachmentIn, showAttachment } from './load';
import { receiveFile } from './receive';

export const attachToDocument = command({
  method: 'POST',
  path: '/documents/:id/attachments',
  summary: 'Attach a file to a document that one holds',
  status: 201,
  reply: attachmentSchema,
  receive: receiveFile(async (call) =>
    authorize((await loadSlice(call, call.id)).record, call.actor, 'attach'),
  ),
  async run(call) {
    const upload = call.raw as Upload;
    const { loaded, position, change } = await beginAction(call, 'attach');
    attach(change, position, upload);
    return attachmentIn(await saveAndShow(call, change, loaded), upload.id);
  },
  show: showAttachment,
});
