import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDetail } from '@/components/navigation/split-view';
import { ListRow, RowGroup, Screen } from '@/components/ui';
import { useLayout } from '@/hooks/use-layout';
import { useSession } from '@/stores/session-store';

const pages = [
  { name: 'departments', icon: 'groups' },
  { name: 'partners', icon: 'handshake' },
  { name: 'details', icon: 'tune' },
  { name: 'audit', icon: 'history' },
] as const;

export function AdminMenu(): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { wide } = useLayout();
  const organization = useSession((session) => session.organization);
  const pathname = usePathname();
  const open = useOpenDetail();
  return (
    <Screen
      title={t('common:navigation.admin')}
      subtitle={organization?.name}
      back={wide ? undefined : () => router.navigate('/settings')}
    >
      <RowGroup>
        {pages.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`menu.${name}.title`)}
            subtitle={t(`menu.${name}.note`)}
            selected={pathname === `/admin/${name}`}
            onPress={() => open(`/admin/${name}`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
