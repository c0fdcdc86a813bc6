import { invitationSchema, pageOf, pageQuery } from '@docflow/domain';
import { query } from '../api/endpoint';
import { keyAfter, pageFrom } from '../api/paging';
import { requireAdmin } from '../api/refusals';
import { invitationsOf } from './invitation';

export const listInvitations = query({
  method: 'GET',
  path: '/invitations',
  summary: 'List unused invitations by email, expired ones too',
  input: pageQuery,
  reply: pageOf(invitationSchema),
  async run(call) {
    requireAdmin(call.actor);
    const { limit, cursor } = call.input();
    const rows = await invitationsOf(call)
      .where('email', '>', keyAfter(cursor, /@/) ?? '')
      .orderBy('email')
      .limit(limit + 1)
      .execute();
    return pageFrom(
      rows,
      limit,
      ({ email }) => email,
      (invitation) => invitation,
    );
  },
});
