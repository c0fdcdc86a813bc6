import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { audiencesOf, compareText } from '@docflow/domain';
import type { Account } from '../accounts/account';
import type { Context } from '../api/endpoint';
import { FEED_DAYS } from './feed';

/** A point in the database's history. */
export interface Mark {
  era: string;
  /** A `pg_snapshot`: unlike a number or a time, it also names the transactions that had yet to commit. */
  snapshot: string;
  /** The day on which it was taken, counted from 1970. */
  day: number;
}

export interface FreshProgress {
  /** How many waiting documents have been sent, and the rank of the last; null once all have been. */
  waiting: { count: number; after: string } | null;
  /** The last of the recent documents that has been sent. */
  recentAfter: string;
}

export interface Cursor {
  /** The device has, or with `fresh` is being sent, everything up to here. */
  mark: Mark;
  fresh?: FreshProgress;
  /** The changes up to a later mark are being sent in pages, by subject. */
  window?: { until: Mark; after: string };
}

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const dayNow = (): number => Math.floor(Date.now() / 86_400_000);

/** A cursor opens only for the same person in the same departments, so any move starts afresh. */
const membershipOf = (account: Account): Buffer =>
  Buffer.from(
    JSON.stringify([
      account.orgId,
      audiencesOf(account),
      Object.entries(account.former).sort(([a], [b]) => compareText(a, b)),
    ]),
  );

/** Encrypted, since transaction ids would tell how busy other organizations are. */
export function sealCursor({ services, actor }: Context<Account>, cursor: Cursor): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', services.secrets.cursor, nonce).setAAD(membershipOf(actor));
  const sealed = [cipher.update(JSON.stringify(cursor)), cipher.final()];
  return Buffer.concat([nonce, cipher.getAuthTag(), ...sealed]).toString('base64url');
}

/** Null for any cursor that cannot be continued from. */
export function openCursor(
  { services, actor }: Context<Account>,
  text: string | null | undefined,
): Cursor | null {
  const bytes = Buffer.from(text ?? '', 'base64url');
  if (bytes.length <= NONCE_BYTES + TAG_BYTES) return null;
  const decipher = createDecipheriv('aes-256-gcm', services.secrets.cursor, bytes.subarray(0, NONCE_BYTES))
    .setAAD(membershipOf(actor))
    .setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
  try {
    const opened = Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES)),
      decipher.final(),
    ]);
    const cursor = JSON.parse(opened.toString()) as Cursor;
    return dayNow() - cursor.mark.day < FEED_DAYS - 1 ? cursor : null;
  } catch {
    return null;
  }
}
