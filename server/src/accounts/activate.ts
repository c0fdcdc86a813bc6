import { activateInput, signedInSchema } from '@docflow/domain';
import { query } from '../api/endpoint';
import { changePeople } from '../api/transaction';
import { loadOrganization } from '../organizations/organization';
import { settlePeople } from '../people/settle';
import { addUser } from './add-user';
import { checkCode, codeRefusals } from './check-code';
import { hashPassword } from './passwords';
import { openSession } from './sessions';

export const activate = query({
  method: 'POST',
  path: '/auth/activate',
  summary: 'Join an organization with an invitation code',
  access: 'public',
  input: activateInput,
  reply: signedInSchema,
  async run(call) {
    const { code, password, displayName } = call.input();
    const codeHash = await checkCode(call, 'invitations', code);
    const passwordHash = await hashPassword(password);

    return changePeople(call.services, async (write) => {
      const { db, outbox } = write;
      const { email, ...membership } = await db
        .deleteFrom('invitations')
        .where('code_hash', '=', codeHash)
        .returning(['email', 'org_id', 'role', 'department_id'])
        .executeTakeFirstOrThrow(codeRefusals.invitations);
      // Anyone can register any email, so such an account is replaced, never let in.
      await db.deleteFrom('users').where('email', '=', email).where('org_id', 'is', null).execute();
      const id = await addUser(write, { email, displayName, passwordHash, membership });

      const org = await loadOrganization(db, membership.org_id);
      await settlePeople({ ...write, actor: { id, displayName, orgId: org.id, org } });
      outbox.audit({
        orgId: org.id,
        action: 'user_joined',
        actorName: displayName,
        subject: email,
        detail: membership.role,
      });
      return openSession(call, db, id);
    });
  },
});
