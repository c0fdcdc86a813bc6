import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { tallyKey, type Moment } from './throttle';

const REMEMBERED_MS = 400 * 86_400_000;

/** The caller's address as limits count it. One IPv6 connection has a whole /64 to choose from. */
export function addressOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export async function rememberAddress({ db, now }: Moment, email: string, address: string): Promise<void> {
  const expiry = { expires_at: new Date(now.getTime() + REMEMBERED_MS).toISOString() };
  await db
    .insertInto('tallies')
    .values({ key: tallyKey('signedInFrom', [email, address]), count: 1, ...expiry })
    .onConflict((conflict) => conflict.column('key').doUpdateSet(expiry))
    .execute();
}

export async function hasSignedInFrom({ db }: Moment, email: string, address: string): Promise<boolean> {
  const key = tallyKey('signedInFrom', [email, address]);
  return (
    (await db.selectFrom('tallies').select('key').where('key', '=', key).executeTakeFirst()) !== undefined
  );
}
