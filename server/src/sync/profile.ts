import type { Changes } from '@docflow/domain';
import { loadAccount, profileOf, type Account } from '../accounts/account';
import type { Context } from '../api/endpoint';

/** Read again after the mark was taken: the profile from the token's check may be older than the mark. */
export async function loadProfile({
  db,
  actor,
}: Context<Account>): Promise<Pick<Changes, 'me' | 'organization'>> {
  const account = await loadAccount(db, actor.sessionId);
  return { me: profileOf(account), ...(account.org && { organization: account.org }) };
}
