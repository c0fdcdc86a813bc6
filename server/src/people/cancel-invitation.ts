import { notFound } from '@docflow/domain';
import { command } from '../api/endpoint';
import { audit } from '../organizations/audit';
import { findInvitation } from './invitation';

export const cancelInvitation = command({
  method: 'DELETE',
  path: '/invitations/:id',
  summary: 'Cancel an invitation',
  status: 204,
  async run(call) {
    const { id, email } = await findInvitation(call, call.id);
    await call.db
      .deleteFrom('invitations')
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    audit(call, 'invitation_cancelled', email);
  },
});
