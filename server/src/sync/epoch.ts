import { sql } from 'kysely';
import type { Db } from '../db/connect';

/** Makes every device start afresh, as it must after a restore. Their queues are not touched. */
export async function restartSync(db: Db): Promise<void> {
  await sql`delete from eras; delete from running_era; select begin_era()`.execute(db);
}
