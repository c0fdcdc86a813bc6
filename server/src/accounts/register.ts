import { registerInput, signedInSchema, signUpRuleSchema } from '@docflow/domain';
import { query } from '../api/endpoint';
import { transact } from '../api/transaction';
import { addUser } from './add-user';
import { addressOf } from './addresses';
import { checkCode, codeRefusals } from './check-code';
import { hashPassword } from './passwords';
import { openSession } from './sessions';
import { spend } from './throttle';

export const showSignUpRule = query({
  method: 'GET',
  path: '/auth/sign-up',
  summary: 'Say whether creating an account needs a sign-up code',
  access: 'public',
  reply: signUpRuleSchema,
  run: async ({ services }) => ({ codeRequired: services.settings.signUp === 'code' }),
});

export const register = query({
  method: 'POST',
  path: '/auth/register',
  summary: 'Create an account, with no organization yet',
  access: 'public',
  input: registerInput,
  reply: signedInSchema,
  status: 201,
  async run(call) {
    const { services } = call;
    const { password, signUpCode, ...person } = call.input();
    let codeHash: string | undefined;
    if (services.settings.signUp === 'code') {
      if (!signUpCode) throw codeRefusals.sign_up_codes();
      codeHash = await checkCode(call, 'sign_up_codes', signUpCode);
    }
    await spend(call, 'signUps', [addressOf(call.request)]);
    const passwordHash = await hashPassword(password);

    return transact(services, {}, async (transaction) => {
      const { db } = transaction;
      if (codeHash) {
        const used = await db
          .deleteFrom('sign_up_codes')
          .where('code_hash', '=', codeHash)
          .executeTakeFirst();
        if (!used.numDeletedRows) throw codeRefusals.sign_up_codes();
      }
      return openSession(call, db, await addUser(transaction, { ...person, passwordHash }));
    });
  },
});
