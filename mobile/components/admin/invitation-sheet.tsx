import type { Invitation } from '@docflow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Sheet } from '@/components/ui';
import { useAttempt } from '@/hooks/use-attempt';
import { administer } from '@/lib/admin/administer';
import { api } from '@/lib/api/client';
import { confirm } from '@/stores/confirm-store';
import { toast } from '@/stores/toast-store';
import { LinkSheet } from './link-sheet';

export function InvitationSheet({
  invitation: { id, email },
  onClose,
}: {
  invitation: Invitation;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('admin');
  const [issued, setIssued] = useState<Invitation>();
  const [, attempt] = useAttempt<'reissue' | 'cancel'>();
  const reissue = async (): Promise<void> =>
    setIssued(await administer(api.post<Invitation>(`/invitations/${id}/reissue`)));
  const cancel = async (): Promise<void> => {
    const question = {
      title: t('invitations.cancelQuestion', { email }),
      confirmLabel: t('invitations.cancel'),
      cancelLabel: t('invitations.keep'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await administer(api.delete(`/invitations/${id}`));
    onClose();
    toast.success(t('invitations.cancelled'));
  };

  if (issued)
    return <LinkSheet title={t('invitations.ready')} email={email} issued={issued} onClose={onClose} />;
  return (
    <Sheet title={email} subtitle={t('invitations.invited')} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="link"
          title={t('invitations.reissue')}
          subtitle={t('invitations.reissueNote')}
          onPress={() => attempt('reissue', reissue)}
        />
        <ListRow
          icon="link-off"
          destructive
          title={t('invitations.cancel')}
          onPress={() => attempt('cancel', cancel)}
        />
      </RowGroup>
    </Sheet>
  );
}
