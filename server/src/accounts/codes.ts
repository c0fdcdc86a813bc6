import { createHash } from 'node:crypto';
import { customAlphabet } from 'nanoid';

const DAY = 86_400_000;

// 24 characters of 31 make 118 bits, and none can be mistaken for another when read aloud or retyped.
const randomCode = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 24);

/** What is stored of a code. Case, spaces and dashes do not count, since people retype codes. */
export const hashCode = (code: string): string =>
  createHash('sha256').update(code.replace(/[\s-]/g, '').toUpperCase()).digest('base64url');

export interface NewCode {
  code: string;
  stored: { code_hash: string; expires_at: string };
}

export function newCode(now: Date, days: number): NewCode {
  const code = randomCode();
  const expiry = new Date(now.getTime() + days * DAY);
  return { code, stored: { code_hash: hashCode(code), expires_at: expiry.toISOString() } };
}
