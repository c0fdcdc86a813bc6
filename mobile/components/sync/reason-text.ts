import { i18n, translateMessage } from '@/lib/i18n';
import type { NotSent } from '@/lib/sync/actions';

export function reasonText({ reason, retriable }: NotSent): string {
  if (retriable) return i18n.t('sync:refusal.setAside');
  return reason ? translateMessage(reason) : i18n.t('sync:refusal.unreadable');
}
