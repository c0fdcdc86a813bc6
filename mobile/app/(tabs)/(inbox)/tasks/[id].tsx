import type { ReactElement } from 'react';
import { TaskScreen } from '@/components/tasks/task-screen';
import { useShownId } from '@/hooks/use-open-in-place';

export default function TaskRoute(): ReactElement {
  const id = useShownId();
  return <TaskScreen key={id} id={id} />;
}
