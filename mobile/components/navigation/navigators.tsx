import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import type { StackProps, TabsProps } from './navigator-props';

export const ScreenStack = ({ still }: StackProps): ReactElement => (
  <Stack screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }} />
);

export const ScreenTabs = ({ backBehavior, barAt, renderBar }: TabsProps): ReactElement => (
  <Tabs
    backBehavior={backBehavior}
    tabBar={renderBar}
    screenOptions={{ headerShown: false, tabBarPosition: barAt }}
  />
);
