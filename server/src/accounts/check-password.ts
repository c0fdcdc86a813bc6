import type { QueryCall } from '../api/endpoint';
import { addressOf, hasSignedInFrom } from './addresses';
import { passwordMatches } from './passwords';
import { checkGuess, forgive, type Tally } from './throttle';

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
  const address = addressOf(call.request);
  const who = [email, address];
  const tallies: Tally[] = [['wrongPasswords', who]];
  // Those who have signed in here before are exempt, so that one guesser cannot lock out an office.
  if (!(await hasSignedInFrom(call, email, address))) tallies.push(['wrongPasswordsOfStrangers', [address]]);
  const found = await checkGuess(call, tallies, async () => {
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
