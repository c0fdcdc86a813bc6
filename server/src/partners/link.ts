import { notFound, type AuditAction, type PartnerLink } from '@docflow/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { CommandCall, Context } from '../api/endpoint';
import { requireAdmin } from '../api/refusals';
import type { Tables } from '../db/tables';
import { audit } from '../organizations/audit';

/** The links of the actor's organization, each with the other side as `partner`. */
export const linksOf = ({
  db,
  actor: { orgId },
}: Context): SelectQueryBuilder<Tables, 'partner_links', PartnerLink> =>
  db
    .selectFrom('partner_links')
    .select([
      'id',
      'from_org_id as fromOrgId',
      'to_org_id as toOrgId',
      'state',
      'created_at as createdAt',
      'requested_by_name as requestedByName',
      sql<
        PartnerLink['partner']
      >`(select json_build_object('id', o.id, 'name', o.name, 'code', o.code, 'type', o.type)
        from organizations o where o.id = case from_org_id when ${orgId} then to_org_id else from_org_id end)`.as(
        'partner',
      ),
    ])
    .where((eb) => eb('from_org_id', '=', orgId).or('to_org_id', '=', orgId));

/** Locks the link until the commit. */
export async function findLink(context: Context, id: string): Promise<PartnerLink> {
  const link = await linksOf(context).where('id', '=', id).forUpdate().executeTakeFirstOrThrow(notFound);
  requireAdmin(context.actor);
  return link;
}

/** The partner's log names the organization, not the person. */
export function auditOnBothSides(
  call: CommandCall,
  action: AuditAction,
  partner: PartnerLink['partner'],
): void {
  const { name } = call.actor.org;
  audit(call, action, partner.name);
  call.outbox.audit({ orgId: partner.id, action, actorName: name, subject: name });
}
