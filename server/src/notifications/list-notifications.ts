import {
  limits,
  notificationPageSchema,
  pageQuery,
  type Notification,
  type NotificationPage,
} from '@docflow/domain';
import { sql } from 'kysely';
import type { Account } from '../accounts/account';
import { query, type Context } from '../api/endpoint';
import { keyAfter, pageFrom } from '../api/paging';

const UNREAD_COUNTED = 100;

export async function loadNotifications(
  { db, actor }: Context<Account>,
  { limit, cursor }: { limit: number; cursor?: string | undefined } = { limit: limits.page },
): Promise<NotificationPage> {
  // The cursor names a notification and its time, in case a recall has removed it since.
  const [id, at] = keyAfter(cursor, /^[\w-]+ \d{1,14}$/)?.split(' ') ?? [];
  const older = id
    ? sql`and coalesce(seq < (select seq from notifications where id = ${id}), at <= ${new Date(Number(at))})`
    : sql``;
  const { rows } = await sql<Notification & { unread: number }>`
    select id, user_id as "userId", kind, ref_id as "refId", read, at, title, from_name as "fromName", stranded,
      (select count(*) from (select from notifications where user_id = ${actor.id} and not read
        limit ${UNREAD_COUNTED}) n) as unread
    from notifications where user_id = ${actor.id} ${older} order by seq desc limit ${limit + 1}`.execute(db);
  const page = pageFrom(
    rows,
    limit,
    (row) => `${row.id} ${Date.parse(row.at)}`,
    ({ unread: _unread, ...item }) => item,
  );
  return { ...page, unread: rows[0]?.unread ?? 0 };
}

export const listNotifications = query({
  method: 'GET',
  path: '/notifications',
  summary: "List the user's notifications, newest first",
  access: 'account',
  input: pageQuery,
  reply: notificationPageSchema,
  run: (call) => loadNotifications(call, call.input()),
});
