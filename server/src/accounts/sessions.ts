// A refresh token is derived from its session and generation, so none is stored and any can be given again.
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { SignedIn } from '@docflow/domain';
import type { QueryCall } from '../api/endpoint';
import type { Services } from '../api/services';
import type { Db } from '../db/connect';
import { newId } from '../db/ids';
import { loadAccount, profileOf } from './account';
import { addressOf, rememberAddress } from './addresses';

export interface Generation {
  id: string;
  generation: number;
}

function refreshTokenOf({ secrets }: Services, { id, generation }: Generation): string {
  const name = `${id}.${generation}`;
  return `${name}.${createHmac('sha256', secrets.refreshToken).update(name).digest('base64url')}`;
}

/** What a token names, or null for one that this installation never gave. */
export function readRefreshToken(services: Services, token: string): Generation | null {
  const [id = '', generation] = token.split('.');
  const named = { id, generation: Number(generation) };
  const given = Buffer.from(token);
  const genuine = Buffer.from(refreshTokenOf(services, named));
  return given.length === genuine.length && timingSafeEqual(given, genuine) ? named : null;
}

/** The answer to a sign-in. It refuses a deactivated user, which undoes the transaction that it is in. */
export async function signedIn(services: Services, db: Db, session: Generation): Promise<SignedIn> {
  const account = await loadAccount(db, session.id);
  return {
    accessToken: await services.accessTokens.issue(session.id, services.clock()),
    refreshToken: refreshTokenOf(services, session),
    user: profileOf(account),
  };
}

export async function openSession(
  { services, request, now }: QueryCall<unknown>,
  db: Db,
  userId: string,
): Promise<SignedIn> {
  const session = { id: newId(), generation: 0 };
  await db
    .insertInto('sessions')
    .values({ ...session, user_id: userId, created_at: now.toISOString() })
    .execute();
  const answer = await signedIn(services, db, session);
  await rememberAddress({ db, now }, answer.user.email, addressOf(request));
  return answer;
}
