import { departmentInput, departmentSchema } from '@docflow/domain';
import { command } from '../api/endpoint';
import { requireAdmin } from '../api/refusals';
import { newId } from '../db/ids';
import { audit } from './audit';
import { findDepartment, nameColumns, refuseTakenName } from './department';

export const createDepartment = command({
  method: 'POST',
  path: '/departments',
  summary: 'Add a department',
  input: departmentInput,
  reply: departmentSchema,
  status: 201,
  async run(call) {
    requireAdmin(call.actor);
    const { name } = call.input();
    const id = newId();
    await call.db
      .insertInto('departments')
      .values({ id, org_id: call.actor.orgId, ...nameColumns(name), created_at: call.now.toISOString() })
      .execute()
      .catch(refuseTakenName);
    audit(call, 'department_created', name);
    return findDepartment(call, id);
  },
  show: findDepartment,
});
