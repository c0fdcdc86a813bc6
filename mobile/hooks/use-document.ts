import type { DocumentBundle, DocumentView } from '@docflow/domain';
import { useEffect, useMemo } from 'react';
import { previewDocument } from '@/lib/sync/actions';
import { markOpened } from '@/lib/sync/reading';
import { useBundle, type Detail } from './use-bundle';
import { useReadNotificationsOf } from './use-notifications';

export type { Availability } from './use-bundle';

interface DocumentDetail extends Detail<DocumentBundle> {
  /** With the queued actions laid over it; for choosing the next buttons, not for showing a state. */
  preview: DocumentView | undefined;
}

export function useDocument(id: string): DocumentDetail {
  const detail = useBundle<DocumentBundle>('document', id);
  const { bundle, pending } = detail;
  const preview = useMemo(() => bundle && previewDocument(bundle.document, pending), [bundle, pending]);
  return { ...detail, preview };
}

/** Counts as opening the document, so only the screen that shows it may call this. */
export function useMarkOpened(document: DocumentView | undefined): void {
  const seen = useReadNotificationsOf(document?.id);
  useEffect(() => {
    if (document && seen) markOpened(document);
  }, [document, seen]);
}
