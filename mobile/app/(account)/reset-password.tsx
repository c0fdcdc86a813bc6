import type { ReactElement } from 'react';
import { ResetPasswordScreen } from '@/components/account/reset-password-screen';
import { GuestsOnly } from '@/components/account/guests-only';

export default function ResetPasswordRoute(): ReactElement {
  return (
    <GuestsOnly>
      <ResetPasswordScreen />
    </GuestsOnly>
  );
}
