import { may } from '@docflow/domain';
import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { AdminMenu } from '@/components/admin/admin-menu';
import { Allowed } from '@/components/navigation/allowed';
import { SplitView } from '@/components/navigation/split-view';
import { queryClient } from '@/lib/query-client';

// A tab stays mounted, so coming back to it would show what it showed last.
const reload = (): void => void queryClient.invalidateQueries(undefined, { cancelRefetch: false });

export default function AdminLayout(): ReactElement {
  useFocusEffect(reload);
  return (
    <Allowed if={may.administer}>
      <SplitView list={<AdminMenu />} />
    </Allowed>
  );
}
