import { sql } from 'kysely';
import type { Account } from '../accounts/account';
import type { Context } from '../api/endpoint';
import type { Db } from '../db/connect';
import type { Statement } from '../db/statements';
import { reaches } from '../documents/load';
import { dayNow, type Cursor, type Mark } from './cursor';
import { feedAudiences } from './feed';

/** One changed subject. With `commentIds`, those new comments are all that changed. */
export interface Changed {
  subject: string;
  commentIds: string[] | null;
}

// Past this many new comments the whole document goes, with only its latest ones.
const COMMENTS_A_SUBJECT = 200;

const markColumns = sql`(select id from eras order by seq desc limit 1) as era, pg_current_snapshot()::text as snapshot`;

/** The database still contains everything that the mark had seen. */
const stillHolds = ({ era, snapshot }: Mark): Statement => sql`exists (
  select from eras e where id = ${era}
    and not exists (select from eras where seq > e.seq and first_xid < pg_snapshot_xmax(${snapshot}::pg_snapshot)))`;

const entriesAfter = (account: Account, { snapshot }: Mark): Statement => sql`
  from feed where ${reaches(account, feedAudiences(account))}
    and xid >= pg_snapshot_xmin(${snapshot}::pg_snapshot) and not pg_visible_in_snapshot(xid, ${snapshot}::pg_snapshot)`;

export async function takeMark(db: Db): Promise<Mark> {
  const { rows } = await sql<Omit<Mark, 'day'>>`select ${markColumns}`.execute(db);
  return { era: rows[0]?.era ?? '', snapshot: rows[0]?.snapshot ?? '', day: dayNow() };
}

export async function markHolds(db: Db, mark: Mark): Promise<boolean> {
  const { rows } = await sql`select where ${stillHolds(mark)}`.execute(db);
  return rows.length > 0;
}

/** Whether a pull from this cursor would bring anything. */
export async function hasNews({ db, actor }: Context<Account>, cursor: Cursor): Promise<boolean> {
  if (cursor.fresh || cursor.window) return true;
  const { rows } = await sql`
    select where not ${stillHolds(cursor.mark)} or exists (select ${entriesAfter(actor, cursor.mark)})`.execute(
    db,
  );
  return rows.length > 0;
}

/** Up to `limit` subjects that changed past the cursor, and the mark that they lead to; null if it no longer holds. */
export async function readFeed(
  { db, actor }: Context<Account>,
  { mark, window }: Cursor,
  limit: number,
): Promise<{ changed: Changed[]; until: Mark } | null> {
  const inWindow = window
    ? sql`and pg_visible_in_snapshot(xid, ${window.until.snapshot}::pg_snapshot) and subject > ${window.after}`
    : sql``;
  // One statement, so that the new mark is the very snapshot in which the feed was read.
  const { rows } = await sql<Omit<Mark, 'day'> & { changed: Changed[] | null }>`
    select ${markColumns}, (select json_agg(entry) from (
      select subject, case when every(comment_id is not null) and count(distinct comment_id) <= ${COMMENTS_A_SUBJECT}
        then array_agg(distinct comment_id) end as "commentIds"
      ${entriesAfter(actor, mark)} ${inWindow} group by subject order by subject limit ${limit}) entry) as changed
    where ${stillHolds(mark)} and ${window ? stillHolds(window.until) : sql`true`}`.execute(db);
  if (!rows[0]) return null;
  const { changed, ...now } = rows[0];
  return { changed: changed ?? [], until: window?.until ?? { ...now, day: dayNow() } };
}
