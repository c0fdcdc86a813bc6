import { notFound, type Invitation } from '@docflow/domain';
import type { SelectQueryBuilder } from 'kysely';
import { newCode, type NewCode } from '../accounts/codes';
import { spend } from '../accounts/throttle';
import type { CommandCall, Context } from '../api/endpoint';
import { requireAdmin } from '../api/refusals';
import type { Tables } from '../db/tables';
import { invitationMail } from '../mail/invitation-mail';
import { sendMail } from '../mail/send-mail';

const INVITATION_DAYS = 7;

export const invitationColumns = [
  'id',
  'email',
  'role',
  'department_id as departmentId',
  'expires_at as expiresAt',
] as const;

export const invitationsOf = ({
  db,
  actor,
}: Context): SelectQueryBuilder<Tables, 'invitations', Invitation> =>
  db.selectFrom('invitations').select(invitationColumns).where('org_id', '=', actor.orgId);

/** Without its code, which only the call that issues it ever has. */
export async function findInvitation(context: Context, id: string): Promise<Invitation> {
  const invitation = await invitationsOf(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  requireAdmin(context.actor);
  return invitation;
}

/** Makes a code, has `save` store its hash, and mails the link once that has been committed. */
export async function issueInvitation(
  call: CommandCall,
  save: (stored: NewCode['stored']) => Promise<Invitation>,
): Promise<Invitation> {
  const { services, actor } = call;
  await spend(call, 'invitations', [actor.orgId]);
  const { code, stored } = newCode(call.now, INVITATION_DAYS);
  const link = `${services.settings.publicUrl}/app/activate?code=${code}`;
  const invitation = { ...(await save(stored)), code, link, mailed: false };
  // The answer is sent after this has run, so it tells the admin whether to pass the link on by hand.
  call.outbox.afterCommit.push(async () => {
    invitation.mailed = await sendMail(services, invitationMail(actor, invitation));
  });
  return invitation;
}
