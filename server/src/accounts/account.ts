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

/** The accounts behind sessions, as a column of JSON. */
export const accountsJson = (sessionIds: readonly string[]): Statement => sql`(
  select coalesce(json_agg(account), '[]') from (
    select ${profileColumns}, u.former, s.id as "sessionId",
      (select ${organizationJson} from organizations o where o.id = u.org_id) as org
    from sessions s cross join lateral (select * from users where id = s.user_id offset 0) u
    where s.id = any(${sessionIds})) account)`;

export function requireActive(account: Account | undefined): Account {
  if (!account) throw unauthorized();
  if (!account.active) throw deactivated();
  return account;
}

export async function loadAccounts(db: Db, sessionIds: readonly string[]): Promise<(Account | undefined)[]> {
  const { rows } = await sql<{ accounts: Account[] }>`select ${accountsJson(sessionIds)} as accounts`.execute(
    db,
  );
  const bySession = new Map(rows[0]?.accounts.map((account) => [account.sessionId, account]));
  return sessionIds.map((id) => bySession.get(id));
}

/** The active account behind a session. */
export const loadAccount = async (db: Db, sessionId: string): Promise<Account> =>
  requireActive((await loadAccounts(db, [sessionId]))[0]);
