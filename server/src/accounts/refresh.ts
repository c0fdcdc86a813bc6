import { refreshInput, signedInSchema } from '@docflow/domain';
import { query } from '../api/endpoint';
import { unauthorized } from './account';
import { readRefreshToken, signedIn } from './sessions';

/**
 * A token is always answered with its successor, until that successor has itself been used. So a lost reply,
 * two racing tabs or a restored backup sign nobody out.
 */
export const refresh = query({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for new tokens',
  access: 'public',
  input: refreshInput,
  reply: signedInSchema,
  async run(call) {
    const given = readRefreshToken(call.services, call.input().refreshToken);
    if (!given) throw unauthorized();
    const generation = given.generation + 1;

    return call.db.transaction().execute(async (db) => {
      const session = await db
        .updateTable('sessions')
        .set({ generation })
        .where('id', '=', given.id)
        .where('generation', '<=', generation)
        .returning(['id', 'generation'])
        .executeTakeFirstOrThrow(unauthorized);
      return signedIn(call.services, db, session);
    });
  },
});
