import { issueSignUpCode } from '../accounts/issue-codes';
import { resetByOperator } from '../accounts/reset-by-operator';
import type { Settings } from '../settings';
import { withStorage } from './with-storage';

export function printResetLink(settings: Settings, email: string): Promise<void> {
  return withStorage(settings, 'visitor', async ({ db }) => {
    const { link, expiresAt } = await resetByOperator(db, settings.publicUrl, email, new Date());
    print(link, expiresAt);
  });
}

export function printSignUpCode(settings: Settings): Promise<void> {
  return withStorage(settings, 'visitor', async ({ db }) => {
    const { code, expiresAt } = await issueSignUpCode(db, new Date());
    print(code, expiresAt);
  });
}

/** The secret stands alone on standard output, for a script to take. */
function print(secret: string, expiresAt: string): void {
  console.log(secret);
  console.error(`It works once, until ${new Date(expiresAt).toUTCString()}.`);
}
