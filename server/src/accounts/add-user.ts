import { foldText, type Role } from '@docflow/domain';
import { taken } from '../api/refusals';
import type { Transaction } from '../api/transaction';
import { newId } from '../db/ids';

interface NewUser {
  email: string;
  displayName: string;
  passwordHash: string;
  membership?: { org_id: string; role: Role; department_id: string | null };
}

/** Returns the new user's id. */
export async function addUser({ db, now }: Transaction, user: NewUser): Promise<string> {
  const added = await db
    .insertInto('users')
    .values({
      id: newId(),
      email: user.email,
      display_name: user.displayName,
      search_text: foldText(user.displayName),
      password_hash: user.passwordHash,
      created_at: now.toISOString(),
      ...user.membership,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw taken('email', 'An account with this email already exists. Sign in instead.');
  return added.id;
}
