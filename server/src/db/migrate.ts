import { Migrator, sql, type Migration } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Db } from './connect';
import { initial } from './migrations/initial';
import { listIndexes } from './migrations/list-indexes';

/** A released migration never changes; add the next one here. */
export const migrations: Record<string, Migration> = {
  '0001-initial': initial,
  '0002-list-indexes': listIndexes,
};

/** Brings the database up to this version. Processes that start together take turns. */
export async function migrate(db: Db, onUpgrade?: () => void): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const done = (await migrator.getMigrations()).filter(({ executedAt }) => executedAt).length;
  if (done > 0 && done < Object.keys(migrations).length) onUpgrade?.();
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && error.message.startsWith('corrupted migrations'))
    throw new OperatorError(
      'The database was made by a newer version of docflow. Upgrade docflow to open it.',
    );
  if (error) throw error;
  await sql`select begin_era()`.execute(db);
}
