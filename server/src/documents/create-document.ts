import {
  createDraft,
  documentInput,
  documentSchema,
  forbidden,
  invalid,
  may,
  requireNotPast,
} from '@docflow/domain';
import { command } from '../api/endpoint';
import { showDocument } from './load';
import { takeNumber } from './numbers';
import { momentOf, saveAndShow } from './save';

export const createDocument = command({
  method: 'POST',
  path: '/documents',
  summary: 'Register a document as a draft, under the next reference number',
  status: 201,
  input: documentInput,
  reply: documentSchema,
  async run(call) {
    const { actor, today } = call;
    if (!may.createDocuments(actor)) throw forbidden('Only clerks and managers can register a document');
    const input = call.input();
    if (input.replyToId && (await showDocument(call, input.replyToId)).state === 'draft')
      throw invalid('replyToId', 'A draft cannot be answered');
    requireNotPast(input.deadline, { field: 'deadline', today });
    const refNo = await takeNumber(call, 'ref');
    return saveAndShow(call, createDraft(input, momentOf(call), { refNo, byClerk: actor.actsAsClerk }));
  },
  show: showDocument,
});
