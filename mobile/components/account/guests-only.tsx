import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoHome } from '@/components/navigation/gates';
import { Button } from '@/components/ui';
import { useSession } from '@/stores/session-store';
import { AccountPage } from './account-page';
import { SignOutButton } from './sign-out-button';

/** Sends the signed-in home, except from a one-time link, which may be for somebody else on this tablet. */
export function GuestsOnly({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('account');
  const email = useSession((session) => (session.status === 'signedIn' ? session.me?.email : undefined));
  const { code } = useLocalSearchParams();
  const [wasGuest, setWasGuest] = useState(false);
  if (!email && !wasGuest) setWasGuest(true);

  if (!email) return children;
  if (wasGuest || !code) return <GoHome />;
  return (
    <AccountPage title={t('otherAccount.title')} lead={t('otherAccount.lead', { email })}>
      <SignOutButton variant="primary" />
      <Button variant="secondary" label={t('otherAccount.stay')} onPress={() => router.replace('/')} />
    </AccountPage>
  );
}
