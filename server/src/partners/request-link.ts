import { invalid, may, partnerInput, partnerLinkSchema, Refusal, type PartnerLink } from '@docflow/domain';
import { sql } from 'kysely';
import { checkGuess, spend } from '../accounts/throttle';
import { command, type Context } from '../api/endpoint';
import { requireAdmin } from '../api/refusals';
import { newId } from '../db/ids';
import { activeAdminIds } from '../people/user';
import { auditOnBothSides, findLink, linksOf } from './link';

const aboutCode = (status: number, code: string, message: string): Refusal =>
  new Refusal(status, code, message, { code: message });

const findByCode = ({ db }: Context, code: string): Promise<PartnerLink['partner'] | undefined> =>
  db
    .selectFrom('organizations')
    .select(['id', 'name', 'code', 'type'])
    .where('code', '=', code)
    .executeTakeFirst();

async function whyNotAgain(context: Context, partnerId: string): Promise<string> {
  const link = await linksOf(context)
    .where((eb) => eb('from_org_id', '=', partnerId).or('to_org_id', '=', partnerId))
    .executeTakeFirstOrThrow();
  if (link.state === 'active') return 'You are already linked with this organization';
  return link.toOrgId === partnerId
    ? 'Your request to this organization is waiting for an answer'
    : 'This organization has already asked to link with you. Accept its request instead.';
}

export const requestLink = command({
  method: 'POST',
  path: '/partners',
  summary: 'Ask another organization, by its code, for a link',
  input: partnerInput,
  reply: partnerLinkSchema,
  status: 201,
  async throttle(call) {
    const code = partnerInput.safeParse(call.raw).data?.code;
    if (code && may.administer(call.actor))
      await checkGuess(call, [['unknownPartners', [call.actor.orgId]]], () => findByCode(call, code));
  },
  async run(call) {
    const { db, actor } = call;
    requireAdmin(actor);
    const { code } = call.input();
    if (code === actor.org.code) throw invalid('code', "This is your own organization's code");
    await spend(call, 'linkRequests', [actor.orgId]);
    const partner = await findByCode(call, code);
    if (!partner) throw aboutCode(404, 'not_found', 'No organization has this code');

    const request = {
      from_org_id: actor.orgId,
      to_org_id: partner.id,
      state: 'pending',
      requested_by_name: actor.displayName,
      created_at: call.now.toISOString(),
    } as const;
    // A pair has one row whoever asks, so of two requests that cross, the second meets the first.
    const saved = await db
      .insertInto('partner_links')
      .values({ id: newId(), ...request })
      .onConflict((conflict) =>
        conflict
          .expression(sql`least(from_org_id, to_org_id), greatest(from_org_id, to_org_id)`)
          .doUpdateSet(request)
          .where('partner_links.state', 'in', ['rejected', 'revoked']),
      )
      .returning('id')
      .executeTakeFirst();
    if (!saved) throw aboutCode(409, 'link_exists', await whyNotAgain(call, partner.id));

    const news = {
      kind: 'partner_request',
      refId: saved.id,
      title: actor.org.name,
      fromName: actor.displayName,
    } as const;
    for (const audience of await activeAdminIds(db, partner.id)) call.outbox.notify({ audience, ...news });
    auditOnBothSides(call, 'link_requested', partner);
    return findLink(call, saved.id);
  },
  show: findLink,
});
