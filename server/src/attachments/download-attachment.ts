import { create as contentDisposition } from 'content-disposition';
import { z } from 'zod';
import { query } from '../api/endpoint';
import { showAttachment } from './load';

// Sent as a download, and under the API's sandbox and nosniff headers, it can never run in the app's origin.
export const downloadAttachment = query({
  method: 'GET',
  path: '/attachments/:id/content',
  summary: "Download a file's bytes",
  reply: z.file(),
  async run(call) {
    const { id, fileName, mimeType, sizeBytes } = await showAttachment(call, call.id);
    const content = await call.services.files.open(id);
    return call.reply
      .type(mimeType)
      .header('content-length', sizeBytes)
      .header(
        'content-disposition',
        contentDisposition(fileName, { fallback: fileName.replace(/[^ -~]|%/gu, '_') }),
      )
      .send(content);
  },
});
