import { emailField } from '@docflow/domain';
import type { Db } from '../db/connect';
import { newId } from '../db/ids';
import { OperatorError } from '../operator-error';
import { issueResetCode, type IssuedCode } from './issue-codes';

/** A reset code for someone whom no admin can help, such as the only admin. Their organization's log says so. */
export function resetByOperator(
  database: Db,
  publicUrl: string,
  email: string,
  now: Date,
): Promise<IssuedCode & { link: string }> {
  return database.transaction().execute(async (db) => {
    const user = await db
      .selectFrom('users')
      .select(['id', 'org_id', 'display_name', 'active'])
      .where('email', '=', emailField.safeParse(email).data ?? '')
      .executeTakeFirstOrThrow(() => new OperatorError('No account has this email.'));
    if (!user.active)
      throw new OperatorError('This account is deactivated. Its administrator must reactivate it first.');
    if (user.org_id) {
      const entry = {
        action: 'reset_code_issued',
        actor_name: 'Server operator',
        subject: user.display_name,
      } as const;
      await db
        .insertInto('audit_log')
        .values({ id: newId(), org_id: user.org_id, at: now.toISOString(), ...entry })
        .execute();
    }
    return issueResetCode(db, publicUrl, user.id, now);
  });
}
