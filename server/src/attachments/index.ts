import type { Endpoint } from '../api/endpoint';
import { attachToDocument } from './attach-to-document';
import { attachToTask } from './attach-to-task';
import { downloadAttachment } from './download-attachment';
import { removeAttachment } from './remove-attachment';

export const attachmentEndpoints: Endpoint[] = [
  attachToDocument,
  attachToTask,
  downloadAttachment,
  removeAttachment,
];
