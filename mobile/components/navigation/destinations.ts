import { may, type Rights } from '@docflow/domain';
import type { IconName } from '@/components/ui';

export interface Destination {
  name: 'inbox' | 'register' | 'dashboard' | 'notifications' | 'admin' | 'settings';
  /** Its screen in the tab navigator. */
  route: string;
  icon: IconName;
  allows?(rights: Rights): boolean;
  /** A phone's bar has room for five, so there Settings leads to this one. */
  railOnly?: boolean;
}

const destinations: Destination[] = [
  { name: 'inbox', route: '(inbox)', icon: 'inbox' },
  { name: 'register', route: 'register', icon: 'menu-book', allows: may.readRegister },
  { name: 'dashboard', route: 'dashboard', icon: 'bar-chart', allows: may.seeDashboard },
  { name: 'notifications', route: 'notifications', icon: 'notifications' },
  { name: 'admin', route: 'admin', icon: 'account-balance', allows: may.administer, railOnly: true },
  { name: 'settings', route: 'settings', icon: 'settings' },
];

export const destinationsFor = (rights: Rights, wide: boolean): Destination[] =>
  destinations.filter(({ allows, railOnly }) => (allows?.(rights) ?? true) && (wide || !railOnly));

export const isTabRoot = (segments: readonly string[]): boolean =>
  destinations.some(({ name }) => name === segments[segments.length - 1]);
