import { loginInput, Refusal, signedInSchema } from '@docflow/domain';
import { query } from '../api/endpoint';
import { checkPassword } from './check-password';
import { openSession } from './sessions';

const wrongCredentials = (): Refusal => new Refusal(401, 'wrong_credentials', 'Wrong email or password');

export const logIn = query({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in',
  access: 'public',
  input: loginInput,
  reply: signedInSchema,
  async run(call) {
    const { email, password } = call.input();
    const user = await checkPassword(call, email, password);
    if (!user) throw wrongCredentials();

    return call.db.transaction().execute(async (db) => {
      // A password changed since the check must not leave this one session open behind it.
      const unchanged = await db
        .selectFrom('users')
        .select('id')
        .where('id', '=', user.id)
        .where('password_hash', '=', user.password_hash)
        .forShare()
        .executeTakeFirst();
      if (!unchanged) throw wrongCredentials();
      return openSession(call, db, user.id);
    });
  },
});
