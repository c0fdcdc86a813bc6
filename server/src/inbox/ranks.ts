// A rank is text that sorts as a list does, and ends in its document's id.
import { NO_DEADLINE } from '@docflow/domain';
import { sql } from 'kysely';
import type { Statement } from '../db/statements';

const LAST_INSTANT = 10 ** 14 - 1;

/** Sorts newest first, then by id. */
export const recencyRank = (at: string, documentId: string): string =>
  String(LAST_INSTANT - Date.parse(at)).padStart(14, '0') + documentId;

/** Sorts as the Documents tab does: `0` when unread or else `1`, the deadline, then recency. */
export const watchedRank = (dueOn: string | null, movedAt: string, documentId: string): string =>
  `1${dueOn ?? NO_DEADLINE}${recencyRank(movedAt, documentId)}`;

export const idInRecencyRank: Statement = sql`substr(rank, 15)`;
export const idInWatchedRank: Statement = sql`substr(rank, 26)`;
export const dueIn = (rank: string): Statement => sql`substr(${sql.raw(rank)}, 2, 10)`;
