import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CreateOrganizationScreen } from '@/components/account/create-organization-screen';
import { GoHome } from '@/components/navigation/gates';
import { useSession } from '@/stores/session-store';

export default function CreateOrganizationRoute(): ReactElement {
  const signedIn = useSession((session) => session.status === 'signedIn');
  const member = useSession((session) => !!session.me?.orgId);
  const [founder] = useState(signedIn && !member);
  if (!signedIn || !founder) return <GoHome />;
  return member ? <Redirect href="/admin/departments" /> : <CreateOrganizationScreen />;
}
