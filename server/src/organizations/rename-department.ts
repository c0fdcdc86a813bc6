import { departmentInput, departmentSchema } from '@docflow/domain';
import { command } from '../api/endpoint';
import { requireAdmin } from '../api/refusals';
import { renameHolderOfDocuments } from '../people/settle';
import { everyoneIn, subjects } from '../sync/feed';
import { audit, fromTo } from './audit';
import { findDepartment, nameColumns, refuseTakenName } from './department';

export const renameDepartment = command({
  method: 'PATCH',
  path: '/departments/:id',
  summary: 'Rename a department',
  lock: 'people',
  input: departmentInput,
  reply: departmentSchema,
  async run(call) {
    const department = await findDepartment(call, call.id);
    requireAdmin(call.actor);
    const { name } = call.input();
    if (name === department.name) return department;
    await call.db
      .updateTable('departments')
      .set(nameColumns(name))
      .where('id', '=', call.id)
      .execute()
      .catch(refuseTakenName);
    await renameHolderOfDocuments(call, call.id, name);
    audit(call, 'department_renamed', name, fromTo(department.name, name));
    call.outbox.publish({ audience: everyoneIn(call.actor.orgId), subject: subjects.profile });
    return { ...department, name };
  },
  show: findDepartment,
});
