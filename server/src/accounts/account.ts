import { Refusal, type Organization, type Role, type UserProfile, type Viewer } from '@docflow/domain';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import type { Statement } from '../db/statements';

/** A signed-in person as they are at this moment. */
export interface Account extends UserProfile, Pick<Viewer, 'former'> {
  sessionId: string;
  org: Organization | null;
}

export interface Member extends Account {
  orgId: string;
  role: Role;
  org: Organization;
}

export const isMember = (account: Account): account is Member => account.org !== null;

export const unauthorized = (): Refusal => new Refusal(401, 'unauthorized', 'Sign in to continue');

export const deactivated = (): Refusal =>
  new Refusal(403, 'account_deactivated', 'This account has been deactivated. Ask your administrator.');

/** The UserProfile of the `users` row that is named `u`. */
export const profileColumns = sql.raw(`u.id, u.org_id as "orgId", u.department_id as "departmentId",
  u.display_name as "displayName", u.email, u.role, u.active, u.push_enabled as "pushEnabled",
  u.acts_as_clerk as "actsAsClerk", u.acts_as_manager as "actsAsManager"`);

export const profileOf = ({
  sessionId: _session,
  org: _org,
  former: _former,
  ...profile
}: Account): UserProfile => profile;

/** The Organization of the `organizations` row that is named `o`, as JSON. */
export const organizationJson =
  sql.raw<Organization>(`json_build_object('id', o.id, 'name', o.name, 'code', o.code,
  'type', o.type, 'timeZone', o.time_zone,
  'createdAt', to_char(o.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))`);

/** The active account behind a session. `extra` is one more column, read in the same round trip. */
export async function loadAccount<Extra = null>(
  db: Db,
  sessionId: string,
  extra: Statement = sql`null`,
): Promise<{ account: Account; extra: Extra }> {
  const { rows } = await sql<Account & { extra: Extra }>`
    select ${profileColumns}, u.former, s.id as "sessionId", ${extra} as extra,
      (select ${organizationJson} from organizations o where o.id = u.org_id) as org
    from sessions s join users u on u.id = s.user_id where s.id = ${sessionId}`.execute(db);
  if (!rows[0]) throw unauthorized();
  const { extra: found, ...account } = rows[0];
  if (!account.active) throw deactivated();
  return { account, extra: found };
}
