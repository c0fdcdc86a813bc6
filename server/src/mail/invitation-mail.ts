import { dateIn, type Invitation } from '@docflow/domain';
import type { Member } from '../accounts/account';
import type { Mail } from './send-mail';

export const invitationMail = ({ displayName, org }: Member, invitation: Invitation): Mail => ({
  to: invitation.email,
  subject: `Invitation to join ${org.name}`,
  text: [
    `${displayName} invites you to join ${org.name} on Office Document Workflow. Your role: ${invitation.role}.`,
    `Open this link to choose your name and password:\n${invitation.link}`,
    `Or enter this invitation code in the app:\n${invitation.code}`,
    `It works once, and expires on ${dateIn(org.timeZone, new Date(invitation.expiresAt))}.`,
  ].join('\n\n'),
});
