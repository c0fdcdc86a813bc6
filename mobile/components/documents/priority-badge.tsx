import type { Priority } from '@docflow/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { phrase } from '@/lib/i18n/phrases';

/** Normal priority draws nothing, so that the urgent stands out. */
export function PriorityBadge({ priority }: { priority: Priority }): ReactElement | null {
  if (priority === 'normal') return null;
  return (
    <Badge
      label={phrase(`priority.${priority}`)}
      tone={priority === 'urgent' ? 'accent' : 'danger'}
      icon="flag"
    />
  );
}
