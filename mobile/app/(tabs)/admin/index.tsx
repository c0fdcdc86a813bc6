import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { AdminMenu } from '@/components/admin/admin-menu';
import { useLayout } from '@/hooks/use-layout';

export default function AdminRoute(): ReactElement {
  return useLayout().wide ? <Redirect href="/admin/departments" /> : <AdminMenu />;
}
