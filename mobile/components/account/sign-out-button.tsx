import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '@/components/ui';
import { useAttempt } from '@/hooks/use-attempt';
import { useWaitingCount } from '@/hooks/use-queue';
import { useUnsentFiles } from '@/hooks/use-unsent-files';
import { confirm } from '@/stores/confirm-store';
import { signOut } from '@/stores/session-store';

export function SignOutButton({ variant }: { variant: ButtonVariant }): ReactElement {
  const { t } = useTranslation('account');
  const unsent = { actions: useWaitingCount(), files: useUnsentFiles().length };
  const notes = (['actions', 'files'] as const)
    .filter((kind) => unsent[kind] > 0)
    .map((kind) => t(`signOut.${kind}`, { count: unsent[kind] }));
  const [running, attempt] = useAttempt<'signOut'>();
  const leave = async (): Promise<void> => {
    const warning = {
      title: t('signOut.warning'),
      message: notes.join('\n\n'),
      confirmLabel: t('signOut.anyway'),
      destructive: true,
    };
    if (notes.length === 0 || (await confirm(warning))) attempt('signOut', signOut);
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
