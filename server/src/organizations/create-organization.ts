import { conflict, organizationInput, organizationSchema, type Refusal, searchTextOf } from '@docflow/domain';
import { command } from '../api/endpoint';
import { taken } from '../api/refusals';
import { newId } from '../db/ids';
import { settlePeople } from '../people/settle';
import { viewOrganization } from './organization';

const alreadyMember = (): Refusal => conflict('already_member', 'You already belong to an organization');

// It needs no people lock: nobody else can see the new organization before the commit.
export const createOrganization = command({
  method: 'POST',
  path: '/organizations',
  summary: 'Create an organization, and become its admin',
  access: 'account',
  input: organizationInput,
  reply: organizationSchema,
  status: 201,
  async run(call) {
    const { db, actor } = call;
    if (actor.org) throw alreadyMember();
    const { timeZone = 'UTC', ...fields } = call.input();
    const org = { id: newId(), ...fields, timeZone, createdAt: call.now.toISOString() };
    await db
      .insertInto('organizations')
      .values({
        id: org.id,
        ...fields,
        search_text: searchTextOf([org.name, org.code]),
        time_zone: timeZone,
        created_at: org.createdAt,
      })
      .onConflict((clash) => clash.column('code').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => taken('code', 'Another organization already has this code'));
    await db
      .updateTable('users')
      .set({ org_id: org.id, role: 'admin' })
      .where('id', '=', actor.id)
      .where('org_id', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(alreadyMember);
    await settlePeople({ ...call, actor: { ...actor, orgId: org.id, org } });
    return { ...org, nextNumber: 1 };
  },
  show: viewOrganization,
});
