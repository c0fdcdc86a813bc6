import type { Endpoint } from '../api/endpoint';
import { actOnDocument } from './act-on-document';
import { createDocument } from './create-document';
import { deleteDraft } from './delete-draft';
import { editDocument } from './edit-document';
import { getDocument, getDocumentBundle, getTimeline } from './get-document';
import { getThread } from './get-thread';
import { openDocument } from './open-document';
import { recallDelivery } from './recall-delivery';
import { listRecipients } from './recipients';
import { routeDocument } from './route-document';

export const documentEndpoints: Endpoint[] = [
  createDocument,
  getDocument,
  editDocument,
  deleteDraft,
  routeDocument,
  ...actOnDocument,
  recallDelivery,
  openDocument,
  getTimeline,
  getDocumentBundle,
  getThread,
  listRecipients,
];
