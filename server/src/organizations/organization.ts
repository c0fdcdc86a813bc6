import { notFound, type Organization } from '@docflow/domain';
import { organizationJson, type Account } from '../accounts/account';
import type { Context } from '../api/endpoint';
import type { Db } from '../db/connect';
import { yearIn } from '../documents/numbers';

export async function loadOrganization(db: Db, id: string): Promise<Organization> {
  const { org } = await db
    .selectFrom('organizations as o')
    .select(organizationJson.as('org'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return org;
}

/** The caller's own organization, which is the only one that they can see. */
export function ownOrganization({ org }: Account, id: string): Organization {
  if (org?.id !== id) throw notFound();
  return org;
}

export async function withNextNumber(
  { db, now }: Context<unknown>,
  org: Organization,
): Promise<Required<Organization>> {
  const counter = await db
    .selectFrom('counters')
    .select('last')
    .where('org_id', '=', org.id)
    .where('series', '=', 'ref')
    .where('year', '=', yearIn(org, now))
    .executeTakeFirst();
  return { ...org, nextNumber: (counter?.last ?? 0) + 1 };
}

export const viewOrganization = (context: Context<Account>, id: string): Promise<Organization> =>
  withNextNumber(context, ownOrganization(context.actor, id));
