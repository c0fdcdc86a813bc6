import type { DocumentBundle, DocumentView } from '@docflow/domain';
import { useEffect } from 'react';
import { previewDocument } from '@/lib/sync/actions';
import { markOpened } from '@/lib/sync/reading';
import { useQueue } from '@/stores/queue-store';
import { useBundle, type Detail } from './use-bundle';
import { useReadNotificationsOf } from './use-notifications';
import { waitingOn } from './use-queue';

export type { Availability } from './use-bundle';

interface DocumentDetail extends Detail<DocumentBundle> {
  /** With the queued actions laid over it; for choosing the next buttons, not for showing a state. */
  preview: DocumentView | undefined;
}

export function useDocument(id: string): DocumentDetail {
  const detail = useBundle<DocumentBundle>('document', id);
  const { bundle } = detail;
  const preview = useQueue((actions) => bundle && previewDocument(bundle.document, waitingOn(actions, id)));
  return { ...detail, preview };
}

/** Counts as opening the document, so only the screen that shows it may call this. */
export function useMarkOpened(document: DocumentView | undefined): void {
  const seen = useReadNotificationsOf(document?.id);
  useEffect(() => {
    if (document && seen) markOpened(document);
  }, [document, seen]);
}
