import { documentRowSchema, inboxQuery, pageOf, taskRowSchema } from '@docflow/domain';
import { z } from 'zod';
import { query } from '../api/endpoint';
import { keyAfter } from '../api/paging';
import { listOwnTasks } from '../tasks/list-tasks';
import { sentRows, waitingRows } from './list-documents';
import { documentPage } from './rows';
import { fewInState, findMatches } from './search';

export const listInbox = query({
  method: 'GET',
  path: '/inbox',
  summary: 'List a tab of the Inbox',
  input: inboxQuery,
  reply: pageOf(z.union([documentRowSchema, taskRowSchema])),
  async run(call) {
    const input = call.input();
    if (input.tab === 'tasks') return listOwnTasks(call, input);
    const after = keyAfter(input.cursor, /^\d[\w-]+$/) ?? '';
    const matches = await findMatches(call, input.q);
    const ids = matches.ids ?? (await fewInState(call, input.state));
    const listing = Object.assign(input, matches, { ids, after });
    const rows = input.tab === 'sent' ? sentRows(call, listing) : await waitingRows(call, listing);
    return documentPage(call, rows, input.limit);
  },
});
