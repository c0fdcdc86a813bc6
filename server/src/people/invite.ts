import { invitationInput, invitationSchema } from '@docflow/domain';
import { command } from '../api/endpoint';
import { requireAdmin, taken } from '../api/refusals';
import { newId } from '../db/ids';
import { audit } from '../organizations/audit';
import { chosenDepartmentName } from '../organizations/department';
import { findInvitation, invitationColumns, issueInvitation } from './invitation';
import { usersOf } from './user';

export const invite = command({
  method: 'POST',
  path: '/invitations',
  summary: 'Invite someone by email, replacing any earlier invitation to them',
  input: invitationInput,
  reply: invitationSchema,
  status: 201,
  async run(call) {
    requireAdmin(call.actor);
    const { email, role, departmentId = null } = call.input();
    // Only colleagues are looked up, so that an admin cannot learn who has an account elsewhere.
    if (await usersOf(call).where('email', '=', email).executeTakeFirst())
      throw taken('email', 'Someone in your organization already has this email');
    const department = await chosenDepartmentName(call, departmentId);
    audit(call, 'user_invited', email, department ? `${role}, ${department}` : role);

    return issueInvitation(call, (stored) => {
      const terms = { role, department_id: departmentId, ...stored };
      return call.db
        .insertInto('invitations')
        .values({ id: newId(), org_id: call.actor.orgId, email, ...terms })
        .onConflict((conflict) => conflict.columns(['org_id', 'email']).doUpdateSet(terms))
        .returning(invitationColumns)
        .executeTakeFirstOrThrow();
    });
  },
  show: findInvitation,
});
