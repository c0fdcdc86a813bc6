import { hkdfSync, randomBytes } from 'node:crypto';
import type { Db } from '../db/connect';

export type Secrets = Record<'accessToken' | 'refreshToken' | 'cursor', Buffer>;

/** The keys live in the database, so that every server process has the same ones and a backup carries them. */
export async function loadSecrets(db: Db): Promise<Secrets> {
  const { value } = await db
    .insertInto('settings')
    .values({ name: 'secret', value: randomBytes(32).toString('base64') })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'secret' }))
    .returning('value')
    .executeTakeFirstOrThrow();
  const key = (purpose: string): Buffer => Buffer.from(hkdfSync('sha256', value, '', purpose, 32));
  return { accessToken: key('access token'), refreshToken: key('refresh token'), cursor: key('cursor') };
}
