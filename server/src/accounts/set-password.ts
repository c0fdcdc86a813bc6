import type { Db } from '../db/connect';

/** Ends every other way in: the user's sessions, except `keptSessionId`, and any reset code. */
export async function setPassword(
  db: Db,
  userId: string,
  passwordHash: string,
  keptSessionId = '',
): Promise<void> {
  await db.deleteFrom('reset_codes').where('user_id', '=', userId).execute();
  await db.updateTable('users').set({ password_hash: passwordHash }).where('id', '=', userId).execute();
  await db.deleteFrom('sessions').where('user_id', '=', userId).where('id', '<>', keptSessionId).execute();
}
