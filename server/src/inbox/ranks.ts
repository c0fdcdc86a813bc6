// A rank is text that sorts as a list does, and ends in its document's id.
import { NO_DEADLINE } from '@docflow/domain';
import { sql } from 'kysely';
import type { Statement } from '../db/statements';

const LAST_INSTANT = 10 ** 14 - 1;

/** Sorts newest first, then by id. */
export const recencyRank = (at: string, documentId: string): string =>
  String(LAST_INSTANT - Date.parse(at)).padStart(14, '0') + documentId;

/** Sorts after every custody that is due sooner, and before all others. */
export const firstRankDue = (dueOn: string): string => `1${dueOn}`;

/** Sorts as the Documents tab does: `0` when unread or else `1`, the deadline, then recency. */
export const watchedRank = (dueOn: string | null, movedAt: string, documentId: string): string =>
  firstRankDue(dueOn ?? NO_DEADLINE) + recencyRank(movedAt, documentId);

export const idInRecencyRank: Statement = sql`substr(rank, 15)`;
export const idInWatchedRank: Statement = sql`substr(rank, 26)`;
export const dueInRank: Statement = sql`substr(rank, 2, 10)`;
export const isUnread: Statement = sql`(rank < '1')`;

/** A custody's `rank`, as it is for a user who may have a deadline of their own. */
export const ownRank = (unread: Statement, due: Statement): Statement =>
  sql`case when ${unread} then '0' else '1' end || coalesce(${due}, ${dueInRank}) || substr(rank, 12)`;
