import type { DocumentBundle, DocumentView } from '@docflow/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaneHeader } from '@/components/navigation/split-view';
import { NotSentList } from '@/components/sync/not-sent-list';
import { Button, EmptyState, ErrorState, Loader, Screen } from '@/components/ui';
import { useDocument } from '@/hooks/use-document';
import { useCache } from '@/stores/cache-store';

export interface LoadedDocument {
  bundle: DocumentBundle;
  /** With the queued actions laid over it. */
  preview: DocumentView;
}

interface WithDocumentProps {
  id: string;
  children(loaded: LoadedDocument): ReactElement;
}

/** Draws a document's screen once the document is at hand, and otherwise says why it is not. */
export function WithDocument({ id, children }: WithDocumentProps): ReactElement {
  const { t } = useTranslation('documents');
  const header = usePaneHeader('/inbox');
  const { status, bundle, preview, retry } = useDocument(id);
  // A reply's forms start from the letter that it answers, which may not have been read yet.
  const waits = useCache((cache) => cache.opening) && bundle?.document.replyToId;
  if (bundle && preview && !waits) return children({ bundle, preview });
  return (
    <Screen {...header} title={t('detail.title')}>
      <NotSentList subjectId={id} />
      {(status === 'loading' || !!waits) && <Loader />}
      {status === 'notOnDevice' && (
        <ErrorState
          title={t('detail.notOnDevice.title')}
          message={t('detail.notOnDevice.message')}
          onRetry={retry}
        />
      )}
      {status === 'gone' && (
        <EmptyState
          icon="search-off"
          tone="neutral"
          title={t('detail.gone.title')}
          message={t('detail.gone.message')}
        >
          <Button
            label={t('detail.gone.action')}
            variant="outline"
            onPress={() => router.dismissTo('/inbox')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
