import { useTranslation } from 'react-i18next';
import type { ActionKind } from '@/lib/sync/actions';

export function useActionName(): (kind: ActionKind) => string {
  const { t } = useTranslation('sync');
  return (kind) => t(`action.${kind}`);
}
