import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TaskScreen } from '@/components/tasks/task-screen';

export default function TaskRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskScreen key={id} id={id} />;
}
