import { refreshInput } from '@docflow/domain';
import { query } from '../api/endpoint';
import { readRefreshToken } from './sessions';

export const logOut = query({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End the session of a refresh token',
  access: 'public',
  input: refreshInput,
  status: 204,
  async run(call) {
    const session = readRefreshToken(call.services, call.input().refreshToken);
    if (session) await call.db.deleteFrom('sessions').where('id', '=', session.id).execute();
  },
});
