import { invitationSchema, notFound } from '@docflow/domain';
import { command } from '../api/endpoint';
import { audit } from '../organizations/audit';
import { findInvitation, invitationColumns, issueInvitation } from './invitation';

export const reissueInvitation = command({
  method: 'POST',
  path: '/invitations/:id/reissue',
  summary: "Replace an invitation's code with a new one",
  reply: invitationSchema,
  async run(call) {
    const { id, email } = await findInvitation(call, call.id);
    audit(call, 'invitation_reissued', email);
    return issueInvitation(call, (stored) =>
      call.db
        .updateTable('invitations')
        .set(stored)
        .where('id', '=', id)
        .returning(invitationColumns)
        .executeTakeFirstOrThrow(notFound),
    );
  },
  show: findInvitation,
});
