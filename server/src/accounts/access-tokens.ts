import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

const LIFETIME_SECONDS = 15 * 60;

/** An access token names a session and nothing else, so role and `active` are read afresh on every call. */
export interface AccessTokens {
  issue(sessionId: string, now: Date): Promise<string>;
  /** The session's id, or null for a token that is not valid now. */
  verify(token: string, now: Date): Promise<string | null>;
}

export function createAccessTokens(secret: Uint8Array): AccessTokens {
  const key = crypto.subtle.importKey(
    'raw',
    Uint8Array.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // Checking a signature costs more than serving a cached list, and a device sends one token many times.
  const verified = new LRUCache<string, { sub: string; exp: number }>({ max: 20_000 });
  return {
    issue: async (sessionId, now) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(sessionId)
        .setExpirationTime(Math.floor(now.getTime() / 1000) + LIFETIME_SECONDS)
        .sign(await key),

    async verify(token, now) {
      let claims = verified.get(token);
      if (!claims) {
        const options = { algorithms: ['HS256'], currentDate: now };
        const result = await jwtVerify<{ sub: string; exp: number }>(token, await key, options).catch(
          () => null,
        );
        if (!result) return null;
        verified.set(token, (claims = result.payload));
      }
      return claims.exp * 1000 > now.getTime() ? claims.sub : null;
    },
  };
}
