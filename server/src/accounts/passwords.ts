import { randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Argon2id is the library's default algorithm; these are OWASP's recommended costs for it.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export const hashPassword = (password: string): Promise<string> => hash(password, COST);

const decoy = hashPassword(randomBytes(32).toString('base64'));

/** With no stored hash it checks a decoy, so that an unknown email takes as long as a wrong password. */
export const passwordMatches = async (stored: string | undefined, password: string): Promise<boolean> =>
  verify(stored ?? (await decoy), password);
