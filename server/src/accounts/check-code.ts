import { invalid, Refusal } from '@docflow/domain';
import type { QueryCall } from '../api/endpoint';
import { addressOf } from './addresses';
import { hashCode } from './codes';
import { spend } from './throttle';

const SIGN_UP_MESSAGE = 'Enter a valid sign-up code. The operator of this server issues them.';

/** By the table that holds each kind of code. */
export const codeRefusals = {
  invitations: (): Refusal =>
    invalid(
      'code',
      'This invitation is not valid: it may be used or expired. Ask your administrator for a new one.',
    ),
  reset_codes: (): Refusal =>
    invalid(
      'code',
      'This code is not valid: it may be used or expired. Ask your administrator for a new one.',
    ),
  sign_up_codes: (): Refusal =>
    new Refusal(403, 'sign_up_code_required', SIGN_UP_MESSAGE, { signUpCode: SIGN_UP_MESSAGE }),
};

/**
 * The hash of a code that is good now. Codes are too long to guess, so only wrong ones are throttled. The
 * caller then deletes its row in the transaction that uses it, which is what makes it single-use.
 */
export async function checkCode(
  call: QueryCall<unknown>,
  table: keyof typeof codeRefusals,
  code: string,
): Promise<string> {
  const codeHash = hashCode(code);
  const found = await call.db
    .selectFrom(table)
    .select('expires_at')
    .where('code_hash', '=', codeHash)
    .executeTakeFirst();
  if (!found) await spend(call, 'wrongCodes', [table, addressOf(call.request)]);
  if (!found || found.expires_at <= call.now.toISOString()) throw codeRefusals[table]();
  return codeHash;
}
