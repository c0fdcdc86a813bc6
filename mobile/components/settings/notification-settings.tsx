import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceAlertsRow } from '@/components/notifications/device-alerts-row';
import { RowGroup, SwitchRow } from '@/components/ui';
import { useAttempt } from '@/hooks/use-attempt';
import { api } from '@/lib/api/client';
import { useMe } from '@/stores/session-store';

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation('account');
  const { pushEnabled } = useMe();
  const [saving, attempt] = useAttempt<'on' | 'off'>();
  return (
    <RowGroup>
      <SwitchRow
        label={t('settings.push')}
        description={t('settings.pushNote')}
        checked={saving ? saving === 'on' : pushEnabled}
        onChange={(on) => attempt(on ? 'on' : 'off', () => api.patch('/me', { pushEnabled: on }))}
      />
      <DeviceAlertsRow />
    </RowGroup>
  );
}
