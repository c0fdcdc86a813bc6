import type { Priority } from '@docflow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';

/** Normal priority draws nothing, so that the urgent stands out. */
export function PriorityBadge({ priority }: { priority: Priority }): ReactElement | null {
  const { t } = useTranslation();
  if (priority === 'normal') return null;
  return (
    <Badge label={t(`priority.${priority}`)} tone={priority === 'urgent' ? 'accent' : 'danger'} icon="flag" />
  );
}
