import { conflict } from '@docflow/domain';
import { command } from '../api/endpoint';
import { requireAdmin } from '../api/refusals';
import { audit } from './audit';
import { findDepartment } from './department';

// The lock keeps out an invitation or a move into the department between the count and the commit.
export const deleteDepartment = command({
  method: 'DELETE',
  path: '/departments/:id',
  summary: 'Delete a department that has no users and no open invitations',
  lock: 'people',
  status: 204,
  async run(call) {
    const { db, id } = call;
    const department = await findDepartment(call, id);
    requireAdmin(call.actor);
    if (department.userCount > 0) {
      const advice = 'Move them, deactivated users too, and cancel its invitations first.';
      throw conflict('department_has_users', `This department still has users. ${advice}`);
    }
    // Only expired ones are left, and they must not be reissued into a deleted department.
    await db.deleteFrom('invitations').where('department_id', '=', id).execute();
    await db
      .updateTable('departments')
      .set({ deleted_at: call.now.toISOString() })
      .where('id', '=', id)
      .execute();
    audit(call, 'department_deleted', department.name);
  },
});
