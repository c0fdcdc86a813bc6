import { may } from '@docflow/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '@/components/account/sign-out-button';
import {
  Avatar,
  Badge,
  Card,
  ChoiceChips,
  Column,
  ListRow,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useMe, useSession } from '@/stores/session-store';
import { chooseTheme, themeChoices, useThemeChoice } from '@/stores/theme-store';
import { NotificationSettings } from './notification-settings';
import { NameSheet, PasswordSheet } from './profile-sheets';

function Profile(): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, role } = useMe();
  const organization = useSession((session) => session.organization);
  return (
    <Row gap="lg">
      <Avatar name={displayName} large />
      <Column fill gap="xs">
        <Text variant="heading">{displayName}</Text>
        <Text variant="small" color="textMuted">
          {email}
        </Text>
        <Row wrap gap="xs">
          {role && <Badge tone="accent" label={t(`role.${role}`)} />}
          {organization && <Badge label={organization.name} />}
        </Row>
      </Column>
    </Row>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const me = useMe();
  const theme = useThemeChoice((state) => state.choice);
  const [sheet, setSheet] = useState<'name' | 'password' | null>(null);
  const close = (): void => setSheet(null);
  const themes = themeChoices.map((value) => ({ value, label: t(`settings.themes.${value}`) }));
  return (
    <Screen title={t('common:navigation.settings')}>
      <Profile />
      {may.administer(me) && (
        <RowGroup>
          <ListRow
            icon="account-balance"
            title={t('common:navigation.admin')}
            subtitle={t('settings.organizationNote')}
            onPress={() => router.navigate('/admin')}
          />
        </RowGroup>
      )}
      <Section title={t('settings.account')}>
        <RowGroup>
          <ListRow icon="badge" title={t('settings.editName')} onPress={() => setSheet('name')} />
          <ListRow
            icon="lock-outline"
            title={t('settings.changePassword')}
            onPress={() => setSheet('password')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.notifications')}>
        <NotificationSettings />
      </Section>
      <Section title={t('settings.device')}>
        <Card>
          <ChoiceChips label={t('settings.theme')} options={themes} value={theme} onChange={chooseTheme} />
        </Card>
        <RowGroup>
          <ListRow
            icon="sync"
            title={t('settings.sync')}
            subtitle={t('settings.syncNote')}
            onPress={() => router.navigate('/sync')}
          />
        </RowGroup>
      </Section>
      <SignOutButton variant="secondary" />
      {sheet === 'name' && <NameSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
    </Screen>
  );
}
