import { documentChangeInput, documentSchema, edit } from '@docflow/domain';
import { command } from '../api/endpoint';
import { beginAction } from './authorize';
import { showDocument } from './load';
import { saveAndShow } from './save';

export const editDocument = command({
  method: 'PATCH',
  path: '/documents/:id',
  summary: 'Edit a draft or returned document, until its first hand-off',
  input: documentChangeInput,
  reply: documentSchema,
  async run(call) {
    const { loaded, position, change } = await beginAction(call, 'edit');
    edit(change, position, call.input(), call.today);
    return saveAndShow(call, change, loaded);
  },
  show: showDocument,
});
