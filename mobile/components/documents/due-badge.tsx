import { addDays } from '@docflow/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/lib/format/dates';
import { phrase } from '@/lib/i18n/phrases';

interface DueBadgeProps {
  date: string | null;
  overdue: boolean;
}

export function DueBadge({ date, overdue }: DueBadgeProps): ReactElement | null {
  const today = useToday();
  if (!date) return null;
  if (overdue)
    return (
      <Badge
        label={phrase('documents:due.overdue', { date: formatDate(date) })}
        tone="danger"
        icon="error-outline"
      />
    );
  if (date === today) return <Badge label={phrase('documents:due.today')} tone="warning" icon="schedule" />;
  const label =
    date === addDays(today, 1)
      ? phrase('documents:due.tomorrow')
      : phrase('documents:due.on', { date: formatDate(date) });
  return <Badge label={label} icon="schedule" />;
}
