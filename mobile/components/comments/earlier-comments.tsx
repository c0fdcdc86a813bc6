import { limits, type Comment, type Page } from '@docflow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column } from '@/components/ui';
import { api } from '@/lib/api/client';
import { errorText } from '@/lib/api/error-text';
import type { Subject } from '@/lib/sync/actions';
import { toast } from '@/stores/toast-store';
import { ConfirmedComment } from './comment-entry';

/** The comments before those on the device. They come oldest first, so the button stands in the gap. */
export function EarlierComments({ subject, latest }: { subject: Subject; latest: Comment[] }): ReactElement {
  const { t } = useTranslation('documents');
  const [loaded, setLoaded] = useState<Page<Comment>>();
  const [loading, setLoading] = useState(false);
  const latestIds = new Set(latest.map(({ id }) => id));
  const earlier = loaded?.items.filter(({ id }) => !latestIds.has(id)) ?? [];
  const hasGap = !loaded || (loaded.next !== null && earlier.length === loaded.items.length);

  const load = (): void => {
    const parent = { parentType: subject.type, parentId: subject.id };
    setLoading(true);
    void api
      .get<Page<Comment>>('/comments', { params: { ...parent, limit: limits.pageMax, cursor: loaded?.next } })
      .then(({ data }) => setLoaded({ items: [...(loaded?.items ?? []), ...data.items], next: data.next }))
      .catch((error: unknown) => toast.error(errorText(error)))
      .finally(() => setLoading(false));
  };

  return (
    <>
      {earlier.length > 0 && (
        <Column role="list" gap="lg">
          {earlier.map((comment) => (
            <ConfirmedComment key={comment.id} comment={comment} />
          ))}
        </Column>
      )}
      {hasGap && (
        <Button label={t('comments.earlier')} variant="ghost" compact loading={loading} onPress={load} />
      )}
    </>
  );
}
