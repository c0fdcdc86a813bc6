import { may } from '@docflow/domain';
import type { ReactElement } from 'react';
import { Allowed } from '@/components/navigation/allowed';
import { RegisterScreen } from '@/components/register/register-screen';

export default function RegisterRoute(): ReactElement {
  return (
    <Allowed if={may.readRegister}>
      <RegisterScreen />
    </Allowed>
  );
}
