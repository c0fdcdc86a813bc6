import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import { useWaitingCount } from '@/hooks/use-queue';
import { useTimeZone } from '@/hooks/use-today';
import { formatDateTime } from '@/lib/format/dates';
import { phrase } from '@/lib/i18n/phrases';
import { useSync } from '@/stores/sync-store';

interface SyncSummary {
  title: string;
  message: string;
  tone: Tone;
  icon: IconName;
  /** Nothing here needs the user's attention. */
  calm: boolean;
  /** How far a first sync is, from 0 to 1. */
  progress?: number;
}

/** The state of sync in words, for the banner and the Sync screen. */
export function useSyncSummary(): SyncSummary {
  const { online, failing, lastSyncAt, firstSync } = useSync((status) => status);
  const zone = useTimeZone();
  const count = useWaitingCount();
  const last = lastSyncAt
    ? phrase('sync:state.lastSync', { time: formatDateTime(lastSyncAt, zone) })
    : phrase('sync:state.neverSynced');
  const message = count > 0 ? `${last} · ${phrase('sync:state.waiting', { count })}` : last;
  if (!online)
    return { title: phrase('sync:state.offline'), message, tone: 'warning', icon: 'cloud-off', calm: false };
  if (failing)
    return {
      title: phrase('sync:state.failing'),
      message,
      tone: 'warning',
      icon: 'sync-problem',
      calm: false,
    };
  if (firstSync && firstSync.total > 0)
    return {
      title: phrase('sync:state.firstSync'),
      message: phrase('sync:state.progress', firstSync),
      tone: 'info',
      icon: 'cloud-download',
      calm: false,
      progress: firstSync.done / firstSync.total,
    };
  if (count > 0)
    return { title: phrase('sync:state.sending'), message, tone: 'info', icon: 'sync', calm: true };
  if (!lastSyncAt)
    return { title: phrase('sync:state.firstSync'), message, tone: 'info', icon: 'sync', calm: true };
  return { title: phrase('sync:state.upToDate'), message, tone: 'success', icon: 'cloud-done', calm: true };
}
