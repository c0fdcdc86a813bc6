import { forbidden, may, pageOf, registerLineSchema, registerQuery } from '@docflow/domain';
import { query } from '../api/endpoint';
import { registerCsv } from './csv';
import { loadLines } from './lines';

const CSV_LINES_A_PAGE = 500;

export const listRegister = query({
  method: 'GET',
  path: '/register',
  summary: "List the organization's register, newest first, or export all of it with format=csv",
  input: registerQuery,
  reply: pageOf(registerLineSchema),
  async run(call) {
    const { actor, reply } = call;
    if (!may.readRegister(actor)) throw forbidden('Only clerks can read the register');
    const input = call.input();
    if (input.format !== 'csv') return loadLines(call, input);

    const pageAfter = (cursor?: string): ReturnType<typeof loadLines> =>
      loadLines(call, { ...input, cursor, limit: CSV_LINES_A_PAGE });
    const csv = registerCsv(await pageAfter(), pageAfter);
    const name = ['register', actor.org.code, input.year].filter(Boolean).join('-');
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${name}.csv"`)
      .send(csv);
  },
});
