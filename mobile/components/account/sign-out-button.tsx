import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '@/components/ui';
import { useAttempt } from '@/hooks/use-attempt';
import { useWaitingCount } from '@/hooks/use-queue';
import { confirm } from '@/stores/confirm-store';
import { signOut } from '@/stores/session-store';

export function SignOutButton({ variant }: { variant: ButtonVariant }): ReactElement {
  const { t } = useTranslation('account');
  const count = useWaitingCount();
  const [running, attempt] = useAttempt<'signOut'>();
  const leave = async (): Promise<void> => {
    const warning = {
      title: t('signOut.waiting', { count }),
      message: t('signOut.waitingNote'),
      confirmLabel: t('signOut.anyway'),
      destructive: true,
    };
    if (count === 0 || (await confirm(warning))) attempt('signOut', signOut);
  };
  return (
    <Button
      variant={variant}
      icon="logout"
      label={t('signOut.title')}
      loading={!!running}
      onPress={() => void leave()}
    />
  );
}
