import { offeredActions, type DocumentAction, type DocumentView } from '@docflow/domain';
import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '@/hooks/use-attempt';
import { api } from '@/lib/api/client';
import { discardKeptFiles } from '@/lib/files/uploads';
import { confirm } from '@/stores/confirm-store';
import { useMe } from '@/stores/session-store';
import { requireOnline } from '@/stores/sync-store';
import { toast } from '@/stores/toast-store';
import type { StartedAction } from './action-sheet';

/** Attaching and commenting have their own places on the page. */
export type BarAction = Exclude<DocumentAction, 'attach' | 'comment'>;

interface DocumentActions {
  offered: BarAction[];
  running: BarAction | null;
  start(action: BarAction): void;
  /** The action whose sheet is open. */
  started: StartedAction | undefined;
  closeSheet(): void;
}

export function useDocumentActions(document: DocumentView): DocumentActions {
  const { t } = useTranslation(['documents', 'common']);
  const me = useMe();
  const [running, attempt] = useAttempt<BarAction>();
  const [started, setStarted] = useState<StartedAction>();
  const { id, refNo } = document;

  const openOnline = async (href: Href): Promise<void> => {
    await requireOnline();
    router.push(href);
  };

  const deleteDraft = async (): Promise<void> => {
    const question = { title: t('deletion.title', { refNo }), message: t('effect.delete') };
    if (!(await confirm({ ...question, confirmLabel: t('common:delete'), destructive: true }))) return;
    await api.delete(`/documents/${id}`);
    router.dismissTo('/inbox');
    toast.success(t('deletion.done'));
    await discardKeptFiles(id);
  };

  const start = (action: BarAction): void => {
    switch (action) {
      case 'route':
        return attempt(action, () => openOnline(`/documents/${id}/route`));
      case 'sendBack':
        return attempt(action, () => openOnline(`/documents/${id}/route?sendBack=1`));
      case 'delete':
        return attempt(action, deleteDraft);
      case 'edit':
        return router.push(`/documents/${id}/edit`);
      case 'reply':
        return router.push(`/documents/new?replyTo=${id}`);
      case 'assignTask':
        return router.push(`/tasks/new?documentId=${id}`);
      default:
        return setStarted({ action, document });
    }
  };

  const offered = offeredActions(document, me).filter(
    (action) => action !== 'attach' && action !== 'comment',
  );
  return { offered, running, start, started, closeSheet: () => setStarted(undefined) };
}
