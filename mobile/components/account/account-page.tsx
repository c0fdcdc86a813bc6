import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '@/components/navigation/logo';
import { Column, Icon, Row, Screen, Text, type IconName } from '@/components/ui';
import { radius, size, space } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { themedStyles } from '@/hooks/use-theme';

const promises = [
  { name: 'register', icon: 'edit-document' },
  { name: 'route', icon: 'alt-route' },
  { name: 'track', icon: 'place' },
] as const satisfies { name: string; icon: IconName }[];

function Brand({ onOrange }: { onOrange?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={onOrange ? 'xs' : 'md'}>
      <Logo size={size.control} />
      <Text variant="headline" color={onOrange ? 'onPrimary' : 'text'}>
        {t('appName')}
      </Text>
    </Row>
  );
}

function BrandPanel(): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  return (
    <Column gap="xxxl" justify="center" style={styles.panel}>
      <Brand onOrange />
      <Text variant="display" color="onPrimary">
        {t('tagline')}
      </Text>
      <View>
        {promises.map(({ name, icon }, index) => (
          <View key={name}>
            {index > 0 && <View style={styles.leg} />}
            <Row gap="lg">
              <View style={styles.stop}>
                <Icon name={icon} color="primary" />
              </View>
              <Column fill>
                <Text color="onPrimary" weight="semibold">
                  {t(`promises.${name}`)}
                </Text>
              </Column>
            </Row>
          </View>
        ))}
      </View>
    </Column>
  );
}

interface AccountPageProps {
  title: string;
  lead: string;
  children?: ReactNode;
}

/** The frame of every screen that comes before the Inbox. */
export function AccountPage({ title, lead, children }: AccountPageProps): ReactElement {
  const styles = useStyles();
  const { wide } = useLayout();
  return (
    <View style={styles.page}>
      {wide && <BrandPanel />}
      <Screen width="narrow">
        <Column gap="lg" style={styles.form}>
          {!wide && <Brand />}
          <Column gap="xs" style={styles.heading}>
            <Text variant="display" heading={1}>
              {title}
            </Text>
            <Text color="textMuted">{lead}</Text>
          </Column>
          {children}
        </Column>
      </Screen>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, flexDirection: 'row' },
  panel: { width: '42%', paddingHorizontal: '5%', backgroundColor: colors.primary },
  stop: {
    width: size.avatar,
    height: size.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
  leg: {
    width: size.stroke,
    height: space.xxl,
    marginLeft: (size.avatar - size.stroke) / 2,
    backgroundColor: colors.onPrimary,
  },
  form: { marginVertical: 'auto', paddingTop: space.lg, paddingHorizontal: space.xs },
  heading: { paddingVertical: space.sm },
}));
