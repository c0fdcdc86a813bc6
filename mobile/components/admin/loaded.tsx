import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorState, Loader } from '@/components/ui';
import { errorText } from '@/lib/api/error-text';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): Promise<unknown> };
  children(data: Data): ReactNode;
}

/** What the server holds: a loader, a failure with Retry, or the data, which outlives a failed reload. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>): ReactElement {
  const { t } = useTranslation('admin');
  const retry = (): void => void refetch();
  if (data === undefined)
    return error ? <ErrorState message={errorText(error)} onRetry={retry} /> : <Loader />;
  return (
    <>
      {error && <Banner tone="warning" icon="cloud-off" message={t('stale')} onPress={retry} />}
      {children(data)}
    </>
  );
}
