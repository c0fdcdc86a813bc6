import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

export interface StackProps {
  /** Screens change with no animation. */
  still?: boolean;
}

export type TabBarProps = Pick<BottomTabBarProps, 'state' | 'navigation'>;

export interface TabsProps {
  backBehavior: 'history';
  barAt: 'left' | 'bottom';
  renderBar(props: TabBarProps): ReactElement;
}
