import type { ReactElement } from 'react';
import { SignInScreen } from '@/components/account/sign-in-screen';
import { GuestsOnly } from '@/components/account/guests-only';

export default function SignInRoute(): ReactElement {
  return (
    <GuestsOnly>
      <SignInScreen />
    </GuestsOnly>
  );
}
