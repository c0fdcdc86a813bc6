import {
  invalid,
  organizationChangeInput,
  organizationSchema,
  searchTextOf,
  type Organization,
} from '@docflow/domain';
import { command, type CommandCall } from '../api/endpoint';
import { requireAdmin } from '../api/refusals';
import { yearIn } from '../documents/numbers';
import { renameHolderOfDocuments } from '../people/settle';
import { everyoneIn, subjects } from '../sync/feed';
import { audit, fromTo } from './audit';
import { loadOrganization, ownOrganization, viewOrganization, withNextNumber } from './organization';

/** The comparison happens under the counter's row lock, so a number being taken just now is never reused. */
async function raiseNextNumber(call: CommandCall, org: Organization, nextNumber: number): Promise<void> {
  const last = nextNumber - 1;
  const raised = await call.db
    .insertInto('counters')
    .values({ org_id: org.id, series: 'ref', year: yearIn(org, call.now), last })
    .onConflict((conflict) =>
      conflict.columns(['org_id', 'series', 'year']).doUpdateSet({ last }).where('counters.last', '<=', last),
    )
    .returning('last')
    .executeTakeFirst();
  if (raised) return;
  const current = await withNextNumber(call, org);
  throw invalid('nextNumber', `The next number can only be raised. It is ${current.nextNumber} now.`);
}

export const editOrganization = command({
  method: 'PATCH',
  path: '/organizations/:id',
  summary: "Change the organization's name or time zone, or raise this year's next number",
  lock: 'people',
  input: organizationChangeInput,
  reply: organizationSchema,
  async run(call) {
    const { db, id } = call;
    const before = ownOrganization(call.actor, id);
    requireAdmin(call.actor);
    const { name, timeZone, nextNumber } = call.input();
    if (name ?? timeZone)
      await db
        .updateTable('organizations')
        .set({ name, search_text: name && searchTextOf([name, before.code]), time_zone: timeZone })
        .where('id', '=', id)
        .execute();
    const org = await withNextNumber(call, await loadOrganization(db, id));
    if (nextNumber) await raiseNextNumber(call, org, nextNumber);
    if (org.name !== before.name) await renameHolderOfDocuments(call, id, org.name);

    const changes = [
      ['Name', before.name, name],
      ['Time zone', before.timeZone, timeZone],
      ['Next number', org.nextNumber, nextNumber],
    ] as const;
    for (const [label, from, to = from] of changes) {
      if (to === from) continue;
      audit(call, 'organization_changed', org.name, `${label}: ${fromTo(from, to)}`);
      call.outbox.publish({ audience: everyoneIn(id), subject: subjects.profile });
    }
    return { ...org, nextNumber: nextNumber ?? org.nextNumber };
  },
  show: viewOrganization,
});
