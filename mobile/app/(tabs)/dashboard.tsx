import { may } from '@docflow/domain';
import type { ReactElement } from 'react';
import { DashboardScreen } from '@/components/dashboard/dashboard-screen';
import { Allowed } from '@/components/navigation/allowed';

export default function DashboardRoute(): ReactElement {
  return (
    <Allowed if={may.seeDashboard}>
      <DashboardScreen />
    </Allowed>
  );
}
