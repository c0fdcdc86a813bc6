// Counts live in the database, so that every server process enforces the same limits.
import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { Throttled } from '../api/failures';
import type { Db } from '../db/connect';

const MINUTES_A_DAY = 24 * 60;
const TRY_LATER = 'Too many failed attempts. Wait up to 15 minutes and try again.';

export const allowances = {
  /** For one account from one address, so that a colleague's typing never locks out an office. */
  wrongPasswords: { most: 10, minutes: 15, message: TRY_LATER },
  /** From one address, for all the accounts that have never signed in there. */
  wrongPasswordsOfStrangers: { most: 100, minutes: 15, message: TRY_LATER },
  /** For one kind of code from one address. A valid code works regardless. */
  wrongCodes: { most: 30, minutes: 15, message: TRY_LATER },
  /** For one organization, whose admins look up partners by their short codes. */
  unknownPartners: { most: 30, minutes: 15, message: TRY_LATER },
  signUps: {
    most: 10_000,
    minutes: MINUTES_A_DAY,
    message: 'One address can create at most 10,000 accounts a day',
  },
  invitations: {
    most: 10_000,
    minutes: MINUTES_A_DAY,
    message: 'An organization can send at most 10,000 invitations a day',
  },
  linkRequests: {
    most: 2_000,
    minutes: MINUTES_A_DAY,
    message: 'An organization can send at most 2,000 link requests a day',
  },
};

type Allowance = keyof typeof allowances;

export interface Moment {
  db: Db;
  now: Date;
}

// Hashed, because people type passwords into the email field.
export const tallyKey = (kind: Allowance | 'signedInFrom', who: string[]): string =>
  createHash('sha256')
    .update(JSON.stringify([kind, who]))
    .digest('base64url');

const throttled = (allowance: Allowance, until: string, now: Date): Throttled =>
  new Throttled(allowances[allowance].message, (Date.parse(until) - now.getTime()) / 1000);

/** Refuses when the allowance is used up. */
export async function requireAllowance(
  { db, now }: Moment,
  allowance: Allowance,
  who: string[],
): Promise<void> {
  const usedUp = await db
    .selectFrom('tallies')
    .select('expires_at')
    .where('key', '=', tallyKey(allowance, who))
    .where('count', '>=', allowances[allowance].most)
    .where('expires_at', '>', now.toISOString())
    .executeTakeFirst();
  if (usedUp) throw throttled(allowance, usedUp.expires_at, now);
}

/** Uses one of the allowance, or refuses when none was left. */
export async function spend({ db, now }: Moment, allowance: Allowance, who: string[]): Promise<void> {
  const { most, minutes } = allowances[allowance];
  const running = sql`tallies.expires_at > ${now.toISOString()}`;
  const tally = await db
    .insertInto('tallies')
    .values({
      key: tallyKey(allowance, who),
      count: 1,
      expires_at: new Date(now.getTime() + minutes * 60_000).toISOString(),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${running} then tallies.count + 1 else 1 end`,
        expires_at: sql`case when ${running} then tallies.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (tally.count > most) throw throttled(allowance, tally.expires_at, now);
}

/** An allowance, and whose it is. */
export type Tally = [allowance: Allowance, who: string[]];

/**
 * Checks a guess, outside any transaction, and counts it if `check` finds nothing. The tallies are consulted
 * again afterwards, so guesses sent all at once learn nothing past the limit, while right ones never add up.
 */
export async function checkGuess<Found>(
  moment: Moment,
  tallies: Tally[],
  check: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  for (const tally of tallies) await requireAllowance(moment, ...tally);
  const found = await check();
  for (const tally of tallies) await (found === undefined ? spend : requireAllowance)(moment, ...tally);
  return found;
}

export async function forgive(db: Db, allowance: Allowance, who: string[]): Promise<void> {
  await db.deleteFrom('tallies').where('key', '=', tallyKey(allowance, who)).execute();
}
