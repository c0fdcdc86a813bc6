import type { QueryCall } from '../api/endpoint';
import { passwordMatches } from './passwords';
import { checkGuess, forgive } from './throttle';

export interface Credentials {
  id: string;
  password_hash: string;
}

/** The account that this email and password open, if any. Wrong guesses are throttled. */
export async function checkPassword(
  call: QueryCall<unknown>,
  email: string,
  password: string,
): Promise<Credentials | undefined> {
  const who = [email, call.request.ip];
  const found = await checkGuess(call, 'wrongPasswords', who, async () => {
    const user = await call.db
      .selectFrom('users')
      .select(['id', 'password_hash'])
      .where('email', '=', email)
      .executeTakeFirst();
    return (await passwordMatches(user?.password_hash, password)) ? user : undefined;
  });
  if (found) await forgive(call.db, 'wrongPasswords', who);
  return found;
}
