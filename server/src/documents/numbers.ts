import { dateIn, formatNumber, type Organization, type Series } from '@docflow/domain';
import type { Db } from '../db/connect';

export const yearIn = (org: Organization, now: Date): number => Number(dateIn(org.timeZone, now).slice(0, 4));

/** The counter's row stays locked until the commit, so a write that fails leaves no gap. */
export async function takeNumber(
  { db, now, actor: { org } }: { db: Db; now: Date; actor: { org: Organization } },
  series: Series,
): Promise<string> {
  const year = yearIn(org, now);
  const { last } = await db
    .insertInto('counters')
    .values({ org_id: org.id, series, year, last: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['org_id', 'series', 'year'])
        .doUpdateSet((eb) => ({ last: eb('counters.last', '+', 1) })),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return formatNumber(org.code, series, year, last);
}
