import type { InboxFilters, InboxTab } from '@docflow/domain';
import { create } from 'zustand';
import { device } from '@/lib/sync/device';

interface InboxView {
  tab: InboxTab;
  filters: InboxFilters;
  /** The filters that each tab was left with. It catches up when it is shown, so typing redraws only one list. */
  left: Partial<Record<InboxTab, InboxFilters>>;
}

/** Outside the list, which is built anew when a tablet is turned. */
export const useInboxView = create<InboxView>(() => ({ tab: 'documents', filters: {}, left: {} }));

export const filtersOf = (view: InboxView, tab: InboxTab): InboxFilters =>
  tab === view.tab ? view.filters : (view.left[tab] ?? {});

export const setFilters = (change: InboxFilters): void =>
  useInboxView.setState(({ filters }) => ({ filters: { ...filters, ...change } }));

export const clearFilters = (): void => useInboxView.setState({ filters: {} });

/** Tasks and documents have different states, so that filter does not cross between them. */
export function showTab(next: InboxTab): void {
  const { tab, filters, left } = useInboxView.getState();
  const crosses = (tab === 'tasks') !== (next === 'tasks');
  useInboxView.setState({
    tab: next,
    filters: crosses ? { ...filters, state: undefined } : filters,
    left: { ...left, [tab]: filters },
  });
}

device.stores.session.subscribe(({ status }) => {
  if (status === 'signedOut') useInboxView.setState(useInboxView.getInitialState());
});
