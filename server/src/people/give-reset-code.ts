import { conflict, notFound, resetCodeSchema } from '@docflow/domain';
import { issueResetCode } from '../accounts/issue-codes';
import { command } from '../api/endpoint';
import { requireAdmin } from '../api/refusals';
import { audit } from '../organizations/audit';
import { findUser } from './user';

export const giveResetCode = command({
  method: 'POST',
  path: '/users/:id/reset-code',
  summary: 'Issue a password-reset code for a user',
  reply: resetCodeSchema,
  status: 201,
  async run(call) {
    const { id, active, displayName } = await findUser(call, call.id);
    requireAdmin(call.actor);
    if (!active) throw conflict('user_inactive', 'Reactivate this user first');
    audit(call, 'reset_code_issued', displayName);
    return { id, ...(await issueResetCode(call.db, call.services.settings.publicUrl, id, call.now)) };
  },
  show({ db, actor }, id) {
    requireAdmin(actor);
    return db
      .selectFrom('reset_codes')
      .select(['user_id as id', 'expires_at as expiresAt'])
      .where('user_id', '=', id)
      .executeTakeFirstOrThrow(notFound);
  },
});
