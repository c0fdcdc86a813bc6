import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import { device } from '@/lib/sync/device';

/** For what only the server holds. The API's answers decide what "offline" means, not the browser. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

export const atPaths = (paths: RegExp): QueryFilters => ({
  predicate: ({ queryKey: [path] }) => paths.test(String(path)),
});

device.stores.session.subscribe((session, before) => {
  if (session.me?.id !== before.me?.id || session.status === 'signedOut') queryClient.clear();
});
