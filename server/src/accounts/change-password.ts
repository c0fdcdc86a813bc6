import { changePasswordInput, invalid } from '@docflow/domain';
import { query } from '../api/endpoint';
import { transact } from '../api/transaction';
import { loadAccount } from './account';
import { checkPassword } from './check-password';
import { hashPassword } from './passwords';
import { setPassword } from './set-password';

export const changePassword = query({
  method: 'POST',
  path: '/auth/change-password',
  summary: "Change one's own password, and end one's other sessions",
  access: 'account',
  input: changePasswordInput,
  status: 204,
  async run(call) {
    const { actor } = call;
    const { currentPassword, password } = call.input();
    // Not 401, which a client takes for an expired token.
    if (!(await checkPassword(call, actor.email, currentPassword)))
      throw invalid('currentPassword', 'This is not your current password');
    const passwordHash = await hashPassword(password);

    await transact(call.services, {}, async ({ db }) => {
      await setPassword(db, actor.id, passwordHash, actor.sessionId);
      // A change or reset that came first has ended this session, and then this one is undone.
      await loadAccount(db, actor.sessionId);
    });
  },
});
