import type { Services } from '../api/services';

// An expired invitation stays in the admin's list for a while, so that it can be reissued.
const INVITATION_GRACE_MS = 90 * 86_400_000;

export async function pruneExpired({ db, clock }: Pick<Services, 'db' | 'clock'>): Promise<void> {
  const now = clock();
  for (const table of ['tallies', 'reset_codes', 'sign_up_codes'] as const)
    await db.deleteFrom(table).where('expires_at', '<=', now.toISOString()).execute();
  const longAgo = new Date(now.getTime() - INVITATION_GRACE_MS).toISOString();
  await db.deleteFrom('invitations').where('expires_at', '<=', longAgo).execute();
}
