import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui';
import { useInFront } from '@/hooks/use-in-front';
import { useKeptValue } from '@/hooks/use-kept-value';
import { errorText } from '@/lib/api/error-text';
import { pushChannel } from '@/lib/push/channel';
import { WANTED_HERE } from '@/lib/push/local-channel';
import { tray } from '@/lib/push/tray';
import { ignore } from '@/lib/sync/timing';
import { useMe } from '@/stores/session-store';
import { toast } from '@/stores/toast-store';

export function DeviceAlertsRow(): ReactElement {
  const { t } = useTranslation('notifications');
  const { pushEnabled } = useMe();
  const [wanted] = useKeptValue<boolean>(WANTED_HERE);
  const [allowed, setAllowed] = useState<boolean>();
  const inFront = useInFront();
  // The permission can change in the system's settings while the app is away.
  useEffect(() => {
    tray.isAllowed().then(setAllowed, ignore);
  }, [inFront, wanted]);

  const change = async (on: boolean): Promise<void> => {
    if (on) setAllowed((await pushChannel.register()) !== null);
    else await pushChannel.unregister();
  };
  const denied = wanted === true && allowed === false;
  return (
    <SwitchRow
      label={t('device.label')}
      description={denied ? `${t('device.denied')} ${t('device.listStillWorks')}` : t('device.description')}
      checked={pushEnabled && allowed === true && wanted !== false}
      disabled={!pushEnabled}
      onChange={(on) => void change(on).catch((error) => toast.error(errorText(error)))}
    />
  );
}
