import type { SignedIn } from '@docflow/domain';
import { api } from '@/lib/api/client';
import { ApiError, isOffline } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';
import { signIn } from '@/stores/session-store';

/** Makes one of the calls that answer with a sign-in, and starts that session. */
export async function enter(
  call: 'login' | 'register' | 'activate' | 'reset-password',
  body: object,
): Promise<void> {
  const { data } = await api.post<SignedIn>(`/auth/${call}`, body).catch((error: unknown) => {
    // Before sign-in, silence is as likely a wrong address as a lost connection.
    throw isOffline(error)
      ? new ApiError('refused', 0, { code: 'unreachable', message: i18n.t('account:unreachable') })
      : error;
  });
  await signIn(data);
}
