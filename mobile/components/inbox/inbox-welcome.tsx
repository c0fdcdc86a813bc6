import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/ui';
import { useInboxCounts } from '@/hooks/use-inbox-counts';
import { useMe } from '@/stores/session-store';

/** The pane beside the list, until a row is opened. */
export function InboxWelcome(): ReactElement {
  const { t } = useTranslation('documents');
  const { displayName } = useMe();
  const { unreadDocuments } = useInboxCounts();
  return (
    <Screen>
      <EmptyState
        icon={unreadDocuments > 0 ? 'mark-email-unread' : 'drafts'}
        title={t('inbox.welcome.title', { name: displayName })}
        message={`${t('inbox.welcome.unread', { count: unreadDocuments })}\n${t('inbox.welcome.hint')}`}
      />
    </Screen>
  );
}
