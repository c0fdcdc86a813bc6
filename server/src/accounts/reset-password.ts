import { resetPasswordInput, signedInSchema } from '@docflow/domain';
import { query } from '../api/endpoint';
import { transact } from '../api/transaction';
import { addressOf } from './addresses';
import { checkCode, codeRefusals } from './check-code';
import { hashPassword } from './passwords';
import { openSession } from './sessions';
import { setPassword } from './set-password';
import { forgive } from './throttle';

export const resetPassword = query({
  method: 'POST',
  path: '/auth/reset-password',
  summary: 'Set a new password with a reset code, and end every earlier session',
  access: 'public',
  input: resetPasswordInput,
  reply: signedInSchema,
  async run(call) {
    const { code, password } = call.input();
    const codeHash = await checkCode(call, 'reset_codes', code);
    const passwordHash = await hashPassword(password);

    return transact(call.services, {}, async ({ db }) => {
      const { user_id: userId } = await db
        .deleteFrom('reset_codes')
        .where('code_hash', '=', codeHash)
        .returning('user_id')
        .executeTakeFirstOrThrow(codeRefusals.reset_codes);
      await setPassword(db, userId, passwordHash);
      const session = await openSession(call, db, userId);
      await forgive(db, 'wrongPasswords', [session.user.email, addressOf(call.request)]);
      return session;
    });
  },
});
