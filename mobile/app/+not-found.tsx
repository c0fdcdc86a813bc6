import type { ReactElement } from 'react';
import { DeadEnd } from '@/components/navigation/allowed';

export default function NotFoundRoute(): ReactElement {
  return <DeadEnd reason="notFound" icon="explore-off" />;
}
