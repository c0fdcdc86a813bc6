import { addDays } from '@docflow/domain';
import type { ReactElement } from 'react';
import { PendingMark } from '@/components/sync/pending-mark';
import { useActionName } from '@/components/sync/use-action-name';
import { useToday } from '@/hooks/use-today';
import { formatDate, formatDateTime, formatTime } from '@/lib/format/dates';
import { phrase } from '@/lib/i18n/phrases';
import type { TimelineRow } from '@/lib/timeline/rows';
import type { Clock } from '@/lib/timeline/wording';
import { EntryStop } from './entry-stop';
import { Note, Stop } from './stop';

interface HistoryRowProps {
  row: TimelineRow;
  first: boolean;
  refNo: string;
  clock: Clock;
  onShowRecipients(leadId: string): void;
}

export function HistoryRow({ row, first, refNo, clock, onShowRecipients }: HistoryRowProps): ReactElement {
  const today = useToday();
  const actionName = useActionName();
  const { event, opens, last, latest } = row;
  const dayNames: Record<string, string> = {
    pending: phrase('timeline:history.waiting'),
    [today]: phrase('timeline:history.today'),
    [addDays(today, -1)]: phrase('timeline:history.yesterday'),
  };
  const place = { day: opens && (dayNames[opens] ?? formatDate(opens)), first, last, latest };
  if (event.type === 'entry')
    return <EntryStop entry={event.entry} place={place} clock={clock} onShowRecipients={onShowRecipients} />;

  const shared = { place, time: formatTime(event.at, clock.zone) };
  const time = formatDateTime(event.at, clock.zone);
  if (event.type === 'created') {
    const what = phrase('timeline:history.created', { refNo });
    return (
      <Stop
        {...shared}
        icon="edit-note"
        tone="neutral"
        heading={what}
        byline={latest ? phrase('timeline:history.notRouted') : undefined}
        sentence={phrase('timeline:sentence.at', { what, time })}
      />
    );
  }
  const action = actionName(event.action.kind);
  return (
    <Stop
      {...shared}
      icon="cloud-upload"
      tone="warning"
      heading={action}
      sentence={phrase('timeline:sentence.pending', { action, time })}
    >
      <Note text={event.action.text} />
      <PendingMark action={event.action} />
    </Stop>
  );
}
