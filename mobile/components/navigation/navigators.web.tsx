// The stock navigators prepare headers and animations that a browser never shows, at each start and each move.
import { Navigator, TabRouter, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/ui';
import { Deck, DeckCard } from '@/components/ui/deck.web';
import type { StackProps, TabBarProps, TabsProps } from './navigator-props';

/** A screen keeps its state behind the others. With `lazy` it is built only when it is first shown. */
function Screens({ lazy }: { lazy?: boolean }): ReactElement {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const shown = state.routes[state.index]?.key ?? '';
  const [visited, setVisited] = useState([shown]);
  if (lazy && !visited.includes(shown)) setVisited([...visited, shown]);
  const built = state.routes.filter(({ key }) => !lazy || visited.includes(key));
  return (
    <Deck>
      <NavigationContent>
        {built.map(({ key }) => (
          <DeckCard key={key} shown={key === shown}>
            {descriptors[key]?.render()}
          </DeckCard>
        ))}
      </NavigationContent>
    </Deck>
  );
}

interface Tab {
  isFocused(): boolean;
  addListener(event: 'tabPress', listener: () => void): () => void;
}

/** Goes back to its first screen when its own tab is pressed again. */
function StackScreens(): ReactElement {
  const tab = useNavigation<Tab>();
  const { state, navigation } = Navigator.useContext();
  const { index, key: target } = state;
  useEffect(
    () =>
      tab.addListener('tabPress', () => {
        if (index > 0 && tab.isFocused()) navigation.dispatch({ type: 'POP_TO_TOP', target });
      }),
    [tab, navigation, index, target],
  );
  return <Screens />;
}

export const ScreenStack = (_props: StackProps): ReactElement => (
  <Navigator>
    <StackScreens />
  </Navigator>
);

function TabScreens({ barAt, renderBar }: TabsProps): ReactElement {
  const { state, navigation } = Navigator.useContext() as unknown as TabBarProps;
  const bar = renderBar({ state, navigation });
  return (
    <Box style={[styles.frame, barAt === 'left' && styles.across]}>
      {barAt === 'left' && bar}
      <Screens lazy />
      {barAt === 'bottom' && bar}
    </Box>
  );
}

export const ScreenTabs = (props: TabsProps): ReactElement => (
  <Navigator router={TabRouter} routerOptions={{ backBehavior: props.backBehavior }}>
    <TabScreens {...props} />
  </Navigator>
);

const styles = StyleSheet.create({
  frame: { flex: 1 },
  across: { flexDirection: 'row' },
});
