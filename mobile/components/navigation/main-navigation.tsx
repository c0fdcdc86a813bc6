import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useSegments } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Bordered, Count, Icon, Text, Touchable } from '@/components/ui';
import { radius, size, space } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useNotifications } from '@/hooks/use-notifications';
import { themedStyles } from '@/hooks/use-theme';
import { useMe } from '@/stores/session-store';
import { destinationsFor, isTabRoot, type Destination } from './destinations';
import { Logo } from './logo';
import type { TabBarProps } from './navigator-props';

interface EntryProps {
  destination: Destination;
  selected: boolean;
  unread: number;
  wide: boolean;
  onPress(): void;
}

function Entry({ destination, selected, unread, wide, onPress }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`navigation.${destination.name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={unread ? t('navigation.unread', { label, count: unread }) : label}
      pressedColor="primaryPressed"
      onPress={onPress}
      style={[styles.entry, wide ? styles.railEntry : styles.barEntry]}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon name={destination.icon} size={size.iconLarge} color={selected ? 'primary' : 'onPrimary'} />
        <View style={styles.count}>
          <Count value={unread} inverse={!selected} />
        </View>
      </View>
      <Text variant="tab" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

/** The edge that the navigation takes. Details and forms hide a phone's bar. */
function useNavigationEdge(): 'left' | 'bottom' | null {
  const { wide } = useLayout();
  const atRoot = isTabRoot(useSegments());
  return wide ? 'left' : atRoot ? 'bottom' : null;
}

export function BesideNavigation({ children }: { children: ReactNode }): ReactElement {
  return <Bordered at={useNavigationEdge()}>{children}</Bordered>;
}

/** The orange bar of a phone, or the rail of a tablet. */
export function MainNavigation({ state, navigation }: TabBarProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const styles = useStyles();
  const { wide } = useLayout();
  const me = useMe();
  const { unread } = useNotifications();
  const edge = useNavigationEdge();
  if (!edge) return null;

  const destinations = destinationsFor(me, wide);
  const current = state.routes[state.index]?.name;
  // Screens without an entry of their own are reached from Settings.
  const selected = destinations.some(({ route }) => route === current) ? current : 'settings';
  const open = ({ route }: Destination): void => {
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    const target = state.routes.find(({ name }) => name === route)?.key;
    // A stack hears this event, and returns to its list when its own entry is pressed again.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (route !== current) navigation.navigate(route);
  };
  const entries = (
    <View role="tablist" style={wide ? styles.railEntries : styles.barEntries}>
      {destinations.map((destination) => (
        <Entry
          key={destination.name}
          destination={destination}
          wide={wide}
          selected={destination.route === selected}
          unread={destination.name === 'notifications' ? unread : 0}
          onPress={() => open(destination)}
        />
      ))}
    </View>
  );

  const clearance = {
    paddingTop: wide ? insets.top : 0,
    paddingLeft: insets.left,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="navigation" aria-label={t('navigation.label')} style={[styles.ground, clearance]}>
      {wide ? (
        <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.rail}>
          <Logo size={size.control} />
          {entries}
        </ScrollView>
      ) : (
        entries
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { backgroundColor: colors.primary },
  rail: { width: size.rail, alignItems: 'center', gap: space.lg, paddingVertical: space.md },
  railEntries: { alignSelf: 'stretch', gap: space.xs, paddingHorizontal: space.xs },
  barEntries: { flexDirection: 'row' },
  entry: { alignItems: 'center', gap: space.xxs, paddingVertical: space.sm, borderRadius: radius.card },
  railEntry: { gap: space.xs },
  barEntry: { flex: 1, paddingBottom: space.xs },
  pill: { width: size.row, alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.pill },
  selected: { backgroundColor: colors.onPrimary },
  count: { position: 'absolute', top: 0, left: '58%' },
}));
