import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import type { PagedList } from '@/hooks/use-paged-list';
import { Loaded } from './loaded';

export function Paged<Item>({
  list,
  children,
}: {
  list: PagedList<Item>;
  children(items: Item[]): ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Loaded query={{ data: list.items, error: list.error, refetch: list.refresh }}>{children}</Loaded>
      {list.hasMore && (
        <Button
          variant="secondary"
          label={t('showMore')}
          loading={list.loadingMore}
          onPress={list.loadMore}
        />
      )}
    </>
  );
}
