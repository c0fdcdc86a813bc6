import { addDays } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/lib/format/dates';

interface DueBadgeProps {
  date: string | null;
  overdue: boolean;
}

export function DueBadge({ date, overdue }: DueBadgeProps): ReactElement | null {
  const { t } = useTranslation('documents');
  const today = useToday();
  if (!date) return null;
  if (overdue)
    return <Badge label={t('due.overdue', { date: formatDate(date) })} tone="danger" icon="error-outline" />;
  if (date === today) return <Badge label={t('due.today')} tone="warning" icon="schedule" />;
  const label = date === addDays(today, 1) ? t('due.tomorrow') : t('due.on', { date: formatDate(date) });
  return <Badge label={label} icon="schedule" />;
}
