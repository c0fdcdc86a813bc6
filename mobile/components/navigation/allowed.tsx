import type { Rights } from '@docflow/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, type IconName } from '@/components/ui';
import { useMe } from '@/stores/session-store';

export function DeadEnd({
  reason,
  icon,
}: {
  reason: 'notFound' | 'notAllowed';
  icon: IconName;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon={icon} title={t(`${reason}.title`)} message={t(`${reason}.message`)}>
        <Button label={t('notFound.action')} onPress={() => router.replace('/inbox')} />
      </EmptyState>
    </Screen>
  );
}

/** Guards a screen that a link can reach although the navigation does not offer it. */
export function Allowed({
  if: allows,
  children,
}: {
  if(rights: Rights): boolean;
  children: ReactNode;
}): ReactNode {
  return allows(useMe()) ? children : <DeadEnd reason="notAllowed" icon="lock-outline" />;
}
