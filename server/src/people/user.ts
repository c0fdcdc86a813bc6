import { forbidden, may, notFound, type UserProfile } from '@docflow/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../api/endpoint';
import type { Db } from '../db/connect';
import type { Tables } from '../db/tables';

/** The users of the actor's organization, deactivated ones too. */
export const usersOf = ({ db, actor }: Context): SelectQueryBuilder<Tables, 'users', UserProfile> =>
  db
    .selectFrom('users')
    .select([
      'id',
      'org_id as orgId',
      'department_id as departmentId',
      'display_name as displayName',
      'email',
      'role',
      'active',
      'push_enabled as pushEnabled',
      'acts_as_clerk as actsAsClerk',
      'acts_as_manager as actsAsManager',
    ])
    .where('org_id', '=', actor.orgId);

export const findUser = (context: Context, id: string): Promise<UserProfile> =>
  usersOf(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** Managers read the staff list to choose an assignee. */
export function requireStaffReader({ actor }: Context): void {
  if (!may.assignTasks(actor)) throw forbidden('Only administrators and managers can see the list of users');
}

export async function viewUser(context: Context, id: string): Promise<UserProfile> {
  const user = await findUser(context, id);
  if (id !== context.actor.id) requireStaffReader(context);
  return user;
}

export async function activeAdminIds(db: Db, orgId: string): Promise<string[]> {
  const admins = await db
    .selectFrom('users')
    .select('id')
    .where('org_id', '=', orgId)
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .execute();
  return admins.map(({ id }) => id);
}
