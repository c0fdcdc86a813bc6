import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxList } from '@/components/inbox/inbox-list';
import { EmptyState } from '@/components/ui';
import { useLayout } from '@/hooks/use-layout';

export default function InboxRoute(): ReactElement {
  const { t } = useTranslation();
  if (!useLayout().wide) return <InboxList />;
  return (
    <EmptyState
      icon="drafts"
      tone="neutral"
      title={t('nothingOpen.title')}
      message={t('nothingOpen.message')}
    />
  );
}
