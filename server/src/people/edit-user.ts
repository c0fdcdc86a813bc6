import {
  conflict,
  invalid,
  lacksDepartment,
  NEEDS_DEPARTMENT,
  userInput,
  userProfileSchema,
  type UserProfile,
} from '@docflow/domain';
import { command, type Context } from '../api/endpoint';
import { requireAdmin } from '../api/refusals';
import { audit, fromTo } from '../organizations/audit';
import { chosenDepartmentName } from '../organizations/department';
import { subjects } from '../sync/feed';
import { publishTasksOf } from '../tasks/publish';
import { settlePeople } from './settle';
import { activeAdminIds, findUser, viewUser } from './user';

async function requireAnotherAdmin(context: Context, user: UserProfile): Promise<void> {
  const admins = await activeAdminIds(context.db, context.actor.orgId);
  if (admins.every((id) => id === user.id))
    throw conflict(
      'last_admin',
      'This is the last active administrator. Make someone else an administrator first.',
    );
}

export const editUser = command({
  method: 'PATCH',
  path: '/users/:id',
  summary: "Change a user's role or department, or deactivate or reactivate them",
  lock: 'people',
  input: userInput,
  reply: userProfileSchema,
  async run(call) {
    const { db, id } = call;
    const user = await findUser(call, id);
    requireAdmin(call.actor);
    const { active = user.active, role = user.role, departmentId = user.departmentId } = call.input();
    if (active === user.active && role === user.role && departmentId === user.departmentId) return user;
    if (!active || role !== 'admin') await requireAnotherAdmin(call, user);
    if (role && lacksDepartment(role, departmentId)) throw invalid('departmentId', NEEDS_DEPARTMENT);

    if (role !== user.role) audit(call, 'role_changed', user.displayName, fromTo(user.role, role));
    if (departmentId !== user.departmentId) {
      const from = await chosenDepartmentName(call, user.departmentId);
      audit(
        call,
        'department_changed',
        user.displayName,
        fromTo(from, await chosenDepartmentName(call, departmentId)),
      );
    }
    if (active !== user.active)
      audit(call, active ? 'user_reactivated' : 'user_deactivated', user.displayName);

    await db
      .updateTable('users')
      .set({ active, role, department_id: departmentId })
      .where('id', '=', id)
      .execute();
    await settlePeople(call);
    if (active !== user.active) await publishTasksOf(call, id);
    call.outbox.publish({ audience: id, subject: subjects.profile });
    return findUser(call, id);
  },
  show: viewUser,
});
