import { sql } from 'kysely';
import { z } from 'zod';
import { query } from './endpoint';

export const checkHealth = query({
  method: 'GET',
  path: '/health',
  summary: 'Answer 200 while the server can reach its database',
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
  async run({ db }) {
    await sql`select`.execute(db);
    return { status: 'ok' as const };
  },
});

export const describeApi = query({
  method: 'GET',
  path: '/openapi.json',
  summary: 'Describe this API',
  access: 'public',
  reply: z.looseObject({}),
  run: async ({ request }) => ({ ...request.server.swagger() }),
});
