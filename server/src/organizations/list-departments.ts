import { departmentSchema, pageOf, pageQuery } from '@docflow/domain';
import { query } from '../api/endpoint';
import { pageFrom } from '../api/paging';
import { afterByName } from './by-name';
import { departmentsOf } from './department';

export const listDepartments = query({
  method: 'GET',
  path: '/departments',
  summary: "List the organization's departments by name",
  input: pageQuery,
  reply: pageOf(departmentSchema),
  async run(call) {
    const { limit, cursor } = call.input();
    const rows = await departmentsOf(call)
      .where(afterByName('departments', call.actor.orgId, cursor))
      .orderBy('search_text')
      .orderBy('id')
      .limit(limit + 1)
      .execute();
    return pageFrom(
      rows,
      limit,
      ({ id }) => id,
      (department) => department,
    );
  },
});
