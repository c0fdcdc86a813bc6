import type { ReactElement } from 'react';
import { ActivateScreen } from '@/components/account/activate-screen';
import { GuestsOnly } from '@/components/account/guests-only';

export default function ActivateRoute(): ReactElement {
  return (
    <GuestsOnly>
      <ActivateScreen />
    </GuestsOnly>
  );
}
