import { may } from '@docflow/domain';
import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { AdminMenu } from '@/components/admin/admin-menu';
import { Allowed } from '@/components/navigation/allowed';
import { SplitView } from '@/components/navigation/split-view';
import { atPaths, queryClient } from '@/lib/query-client';

/** The Dashboard and the Register reload theirs when they are shown. */
const RELOADED = /^\/(?!dashboard|tasks|register)/;

// A tab stays mounted, so coming back to it would show what it showed last.
const reload = (): void => void queryClient.invalidateQueries(atPaths(RELOADED), { cancelRefetch: false });

export default function AdminLayout(): ReactElement {
  useFocusEffect(reload);
  return (
    <Allowed if={may.administer}>
      <SplitView list={<AdminMenu />} />
    </Allowed>
  );
}
