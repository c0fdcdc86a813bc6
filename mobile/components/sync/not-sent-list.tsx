import type { ReactElement } from 'react';
import { Column } from '@/components/ui';
import { useNotSent } from '@/hooks/use-queue';
import { ActionCard } from './action-card';

/** What was refused or set aside on one document or task. */
export function NotSentList({ subjectId }: { subjectId: string }): ReactElement | null {
  const actions = useNotSent(subjectId);
  if (actions.length === 0) return null;
  return (
    <Column gap="sm">
      {actions.map((action) => (
        <ActionCard key={action.key} action={action} named={false} />
      ))}
    </Column>
  );
}
