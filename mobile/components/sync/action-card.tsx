import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useTimeZone } from '@/hooks/use-today';
import { errorText } from '@/lib/api/error-text';
import { formatDateTime } from '@/lib/format/dates';
import type { QueuedAction } from '@/lib/sync/actions';
import { device } from '@/lib/sync/device';
import { confirm } from '@/stores/confirm-store';
import { toast } from '@/stores/toast-store';
import { PendingMark } from './pending-mark';
import { reasonText } from './reason-text';
import { useActionName } from './use-action-name';

const report = (work: Promise<void>): void =>
  void work.catch((error: unknown) => toast.error(errorText(error)));

function Remedies({ action: { key, subject, text, notSent } }: { action: QueuedAction }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const copy = async (): Promise<void> => {
    if (await setStringAsync(text ?? '')) toast.success(t('common:copied'));
  };
  const dismiss = async (): Promise<void> => {
    const question = { title: t('refusal.dismissTitle'), message: t('refusal.dismissMessage') };
    if (!text || (await confirm({ ...question, confirmLabel: t('refusal.dismiss'), destructive: true })))
      await device.signedIn().dismiss(key);
  };
  const retry = async (): Promise<void> => device.signedIn().retry(subject.id);
  return (
    <Row wrap>
      {notSent?.retriable && (
        <Button compact label={t('common:retry')} icon="refresh" onPress={() => report(retry())} />
      )}
      {!!text && (
        <Button
          compact
          variant="outline"
          label={t('refusal.copyText')}
          icon="content-copy"
          onPress={() => report(copy())}
        />
      )}
      <Button compact variant="ghost" label={t('refusal.dismiss')} onPress={() => report(dismiss())} />
    </Row>
  );
}

interface ActionCardProps {
  action: QueuedAction;
  /** Names the document or task, for a list that covers several. */
  named: boolean;
}

/** A queued action with its text, and if it was not sent, why, and what can be done about it. */
export function ActionCard({ action, named }: ActionCardProps): ReactElement {
  const actionName = useActionName();
  const zone = useTimeZone();
  const { kind, label, text, madeAt, notSent } = action;
  return (
    <Card>
      <Row align="flex-start">
        <Column fill gap="xxs">
          <Text weight="semibold">{named && label ? label : actionName(kind)}</Text>
          {!!madeAt && (
            <Text variant="small" color="textMuted">
              {[named && label && actionName(kind), formatDateTime(madeAt, zone)].filter(Boolean).join(' · ')}
            </Text>
          )}
        </Column>
        <PendingMark action={action} />
      </Row>
      {notSent && (
        <Text variant="label" color="danger">
          {reasonText(notSent)}
        </Text>
      )}
      {!!text && <Text selectable>{text}</Text>}
      {notSent && <Remedies action={action} />}
    </Card>
  );
}
