import { may } from '@docflow/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Allowed } from '@/components/navigation/allowed';
import { AssignTaskScreen } from '@/components/tasks/assign-task-screen';

export default function AssignTaskRoute(): ReactElement {
  const { documentId } = useLocalSearchParams<{ documentId?: string }>();
  return (
    <Allowed if={may.assignTasks}>
      <AssignTaskScreen key={documentId} documentId={documentId || null} />
    </Allowed>
  );
}
