import { limits, toDocumentTable, type Changes } from '@docflow/domain';
import { isMember, type Account } from '../accounts/account';
import type { Context } from '../api/endpoint';
import { loadNotifications } from '../notifications/list-notifications';
import { openCursor, sealCursor, type Cursor } from './cursor';
import { subjects } from './feed';
import { loadProfile } from './profile';
import { pullChanged } from './pull-changed';
import { countWaiting, freshStart, pullFresh } from './pull-fresh';
import { hasNews, markHolds, readFeed, takeMark } from './read-feed';

const SUBJECTS_A_PAGE = 500;
/** A table of so few would be no smaller. */
const DOCUMENTS_UNPACKED = 10;

interface Pulled {
  changes: Omit<Changes, 'cursor' | 'more'>;
  cursor: Cursor;
}

const asMember = (context: Context<Account>): Context | null =>
  isMember(context.actor) ? { ...context, actor: context.actor } : null;

async function startAfresh(context: Context<Account>): Promise<Pulled> {
  // The mark comes first, so that whatever commits while the pages are read is sent again afterwards.
  const mark = await takeMark(context.db);
  const member = asMember(context);
  const [profile, notifications, counts, page] = await Promise.all([
    loadProfile(context),
    loadNotifications(context),
    member && countWaiting(member),
    member && pullFresh(member, freshStart),
  ]);
  return {
    changes: { reset: true, total: 0, ...counts, ...profile, notifications, ...page?.changes },
    cursor: { mark, ...(page?.next && { fresh: page.next }) },
  };
}

async function continueFrom(context: Context<Account>, cursor: Cursor): Promise<Pulled | null> {
  const { mark, fresh } = cursor;
  const member = asMember(context);
  if (fresh) {
    if (!member || !(await markHolds(context.db, mark))) return null;
    const { changes, next } = await pullFresh(member, fresh);
    return { changes, cursor: { mark, ...(next && { fresh: next }) } };
  }

  const feed = await readFeed(context, cursor, SUBJECTS_A_PAGE + 1);
  if (!feed) return null;
  const changed = feed.changed.slice(0, SUBJECTS_A_PAGE);
  const last = feed.changed.length > SUBJECTS_A_PAGE ? changed.at(-1) : undefined;
  const includes = (wanted: string): boolean => changed.some(({ subject }) => subject === wanted);
  const [records, profile, notifications] = await Promise.all([
    member && pullChanged(member, changed),
    includes(subjects.profile) ? loadProfile(context) : null,
    includes(subjects.notifications) ? loadNotifications(context) : null,
  ]);
  return {
    changes: { ...profile, ...records, ...(notifications && { notifications }) },
    cursor: last ? { mark, window: { until: feed.until, after: last.subject } } : { mark: feed.until },
  };
}

function compact(changes: Pulled['changes'], tight: boolean): Pulled['changes'] {
  const { documents = [], ...rest } = changes;
  if (documents.length <= (tight ? DOCUMENTS_UNPACKED : limits.page)) return changes;
  return { documentTable: toDocumentTable(documents, tight), ...rest };
}

/** The next changes for a device, past its cursor or afresh. */
export async function pull(
  context: Context<Account>,
  sealed: string | null | undefined,
  tight: boolean,
): Promise<Changes> {
  const from = openCursor(context, sealed);
  const { changes, cursor } = (from && (await continueFrom(context, from))) ?? (await startAfresh(context));
  // A last page leads only to the mark of the first, and this very request's actions may lie past that.
  const paged = [from, cursor].some((position) => position?.fresh ?? position?.window);
  return {
    ...compact(changes, tight),
    cursor: sealCursor(context, cursor),
    more: paged && (await hasNews(context, cursor)),
  };
}
