import { dateIn, timelineEntries, type DocumentBundle, type TimelineEntry } from '@docflow/domain';
import type { QueuedAction } from '@/lib/sync/actions';

export type TimelineEvent =
  | { type: 'created'; key: string; at: string }
  | { type: 'entry'; key: string; at: string; entry: TimelineEntry }
  | { type: 'pending'; key: string; at: string; action: QueuedAction };

export interface TimelineRow {
  event: TimelineEvent;
  /** The heading above the first row of a day, or of the queued actions: a plain date or 'pending'. */
  opens: string | null;
  last: boolean;
  /** The latest step that the server has confirmed. */
  latest: boolean;
}

interface RowOptions {
  pending: QueuedAction[];
  orgId: string | null;
  zone: string;
  newestFirst: boolean;
}

/** Only a draft has no steps, unless they were damaged on the device. */
export const isHistoryLost = ({ document, steps }: DocumentBundle): boolean =>
  steps.length === 0 && document.state !== 'draft';

export function timelineRows(bundle: DocumentBundle, options: RowOptions): TimelineRow[] {
  const { document, steps } = bundle;
  const events: TimelineEvent[] = timelineEntries(steps).map((entry) => ({
    type: 'entry',
    key: entry.lead.id,
    at: entry.lead.at,
    entry,
  }));
  // For a partner the story begins with the hand-off.
  if (document.orgId === options.orgId)
    events.unshift({ type: 'created', key: 'created', at: document.createdAt });
  const latest = isHistoryLost(bundle) ? undefined : events.at(-1);
  for (const action of options.pending) {
    if (action.kind !== 'comment')
      events.push({ type: 'pending', key: action.key, at: action.madeAt, action });
  }
  if (options.newestFirst) events.reverse();

  const days = events.map(({ type, at }) => (type === 'pending' ? type : dateIn(options.zone, new Date(at))));
  return events.map((event, index) => ({
    event,
    opens: days[index] === days[index - 1] ? null : (days[index] ?? null),
    last: index === events.length - 1,
    latest: event === latest,
  }));
}
