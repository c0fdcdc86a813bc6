import type { ReactElement } from 'react';
import { CreateAccountScreen } from '@/components/account/create-account-screen';
import { GuestsOnly } from '@/components/account/guests-only';

export default function CreateAccountRoute(): ReactElement {
  return (
    <GuestsOnly>
      <CreateAccountScreen />
    </GuestsOnly>
  );
}
