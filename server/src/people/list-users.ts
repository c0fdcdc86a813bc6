import { foldText, pageOf, userProfileSchema, userQuery } from '@docflow/domain';
import { query } from '../api/endpoint';
import { pageFrom } from '../api/paging';
import { containing } from '../db/statements';
import { afterByName } from '../organizations/by-name';
import { requireStaffReader, usersOf, viewUser } from './user';

export const listUsers = query({
  method: 'GET',
  path: '/users',
  summary: "List the organization's users by name; `q` matches names and emails",
  input: userQuery,
  reply: pageOf(userProfileSchema),
  async run(call) {
    requireStaffReader(call);
    const { limit, cursor, q, departmentId, active } = call.input();
    let users = usersOf(call).where(afterByName('users', call.actor.orgId, cursor));
    if (departmentId) users = users.where('department_id', '=', departmentId);
    if (active) users = users.where('active', '=', active === 'true');
    if (q) {
      users = users.where((eb) =>
        eb('search_text', 'like', containing(foldText(q))).or('email', 'like', containing(q.toLowerCase())),
      );
    }
    const rows = await users
      .orderBy('search_text')
      .orderBy('id')
      .limit(limit + 1)
      .execute();
    return pageFrom(
      rows,
      limit,
      ({ id }) => id,
      (user) => user,
    );
  },
});

export const showUser = query({
  method: 'GET',
  path: '/users/:id',
  summary: "Read a colleague's profile",
  reply: userProfileSchema,
  run: (call) => viewUser(call, call.id),
});
