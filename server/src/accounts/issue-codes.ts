import type { Db } from '../db/connect';
import { newCode } from './codes';

const RESET_DAYS = 1;
const SIGN_UP_DAYS = 30;

export interface IssuedCode {
  code: string;
  expiresAt: string;
}

/** Replaces any earlier code of this user. Their password works until the code is used. */
export async function issueResetCode(
  db: Db,
  publicUrl: string,
  userId: string,
  now: Date,
): Promise<IssuedCode & { link: string }> {
  const { code, stored } = newCode(now, RESET_DAYS);
  await db
    .insertInto('reset_codes')
    .values({ user_id: userId, ...stored })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(stored))
    .execute();
  return { code, link: `${publicUrl}/app/reset-password?code=${code}`, expiresAt: stored.expires_at };
}

/** Lets one founder create an account while sign-up is closed. */
export async function issueSignUpCode(db: Db, now: Date): Promise<IssuedCode> {
  const { code, stored } = newCode(now, SIGN_UP_DAYS);
  await db.insertInto('sign_up_codes').values(stored).execute();
  return { code, expiresAt: stored.expires_at };
}
