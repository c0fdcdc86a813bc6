import { conflict, forbidden, partnerLinkSchema, type AuditAction, type LinkState } from '@docflow/domain';
import { command, type Command } from '../api/endpoint';
import type { Lock } from '../api/transaction';
import { auditOnBothSides, findLink } from './link';

interface Decision {
  summary: string;
  by: 'addressee' | 'either';
  from: LinkState[];
  to: LinkState;
  action: AuditAction;
  lock?: Lock;
}

const decide = (verb: string, { summary, by, from, to, action, lock }: Decision): Command =>
  command({
    method: 'POST',
    path: `/partners/:id/${verb}`,
    summary,
    lock,
    reply: partnerLinkSchema,
    async run(call) {
      const link = await findLink(call, call.id);
      if (by === 'addressee' && link.toOrgId !== call.actor.orgId)
        throw forbidden('Only the organization that was asked can answer a request');
      if (!from.includes(link.state)) throw conflict('link_changed', `This link is already ${link.state}`);
      await call.db.updateTable('partner_links').set({ state: to }).where('id', '=', link.id).execute();
      auditOnBothSides(call, action, link.partner);
      return { ...link, state: to };
    },
    show: findLink,
  });

export const acceptLink = decide('accept', {
  summary: 'Accept a link request',
  by: 'addressee',
  from: ['pending'],
  to: 'active',
  action: 'link_accepted',
});

export const rejectLink = decide('reject', {
  summary: 'Reject a link request',
  by: 'addressee',
  from: ['pending'],
  to: 'rejected',
  action: 'link_rejected',
});

// The lock waits for hand-offs under way, so that none is delivered after the revocation is confirmed.
export const revokeLink = decide('revoke', {
  summary: 'End a link, or withdraw a request',
  by: 'either',
  from: ['pending', 'active'],
  to: 'revoked',
  action: 'link_revoked',
  lock: 'people',
});
