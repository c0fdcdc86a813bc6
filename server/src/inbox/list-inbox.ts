import { documentRowSchema, inboxQuery, pageOf, taskRowSchema } from '@docflow/domain';
import { z } from 'zod';
import { query } from '../api/endpoint';
import { keyAfter } from '../api/paging';
import { listOwnTasks } from '../tasks/list-tasks';
import { listSent, listWaiting } from './list-documents';
import { documentPage } from './rows';
import { findMatches } from './search';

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
    const listing = { ...input, after, matches: await findMatches(call, input.q) };
    const rows = await (input.tab === 'sent' ? listSent : listWaiting)(call, listing);
    return documentPage(rows, input.limit, call.today);
  },
});
